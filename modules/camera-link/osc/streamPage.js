import { FRAME_READER_SCRIPT } from "./frameReaderScript.js";

const PLAYER_SCRIPT = /* HTML */ `<script>
  const REPORT_EVERY_MS = 500;
  const canvas = document.querySelector("canvas");
  const surface = canvas.getContext("bitmaprenderer");
  let tally = { since: null, bytes: 0, frames: 0, totalAgeMs: 0 };
  let newest = null;
  let isDrawing = false;

  function post(message) {
    window.ReactNativeWebView.postMessage(JSON.stringify(message));
  }

  // Only a drawn frame makes a report, so silence tells the app of any kind of stall.
  function countDrawn(frame) {
    const now = performance.now();
    const elapsedMs = tally.since === null ? null : now - tally.since;
    tally.frames += 1;
    tally.totalAgeMs += Date.now() - frame.timestamp;
    if (elapsedMs !== null && elapsedMs < REPORT_EVERY_MS) return;

    post({
      ageMs: tally.totalAgeMs / tally.frames,
      bitsPerSecond: elapsedMs && (tally.bytes * 8 * 1000) / elapsedMs,
      aspect: canvas.width / canvas.height,
    });
    tally = { since: now, bytes: 0, frames: 0, totalAgeMs: 0 };
  }

  async function draw(frame) {
    const picture = await createImageBitmap(new Blob([frame.jpeg]));
    if (canvas.width !== picture.width) canvas.width = picture.width;
    if (canvas.height !== picture.height) canvas.height = picture.height;
    surface.transferFromImageBitmap(picture);
    countDrawn(frame);
  }

  // Frames that arrive during a decode replace each other, so delay cannot build up.
  async function drawNewest() {
    if (isDrawing) return;
    isDrawing = true;
    while (newest) {
      const frame = newest;
      newest = null;
      await draw(frame).catch(function skipDamagedFrame() {});
    }
    isDrawing = false;
  }

  async function readStream({ url, headers }, signal) {
    const response = await fetch(url, { headers, signal, cache: "no-store" });
    if (!response.ok) return;

    const chunks = response.body.getReader();
    const readFrames = createFrameReader((frame) => (newest = frame));
    for (;;) {
      const { done, value } = await chunks.read();
      if (done) return;
      tally.bytes += value.length;
      readFrames(value);
      drawNewest();
    }
  }

  function play(request) {
    const connection = new AbortController();
    addEventListener("pagehide", () => connection.abort());

    function end() {
      connection.abort();
      post({ ended: true });
    }
    readStream(request, connection.signal).then(end, end);
  }
</script>`;

/** JSON that cannot close the script element around it. */
const toScriptValue = (value) =>
  JSON.stringify(value).replaceAll("<", "\\u003c");

/** A page that plays the stream at `request.url` and posts how it is going. */
export const streamPage = (request) =>
  /* HTML */ `<!doctype html>
    <html lang="en">
      <title>Live picture</title>
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <style>
        html {
          background: black;
        }
        canvas {
          position: fixed;
          inset: 0;
          width: 100%;
          height: 100%;
          object-fit: contain;
        }
      </style>
      <canvas role="img" aria-label="What the camera sees now"></canvas>
      ${FRAME_READER_SCRIPT} ${PLAYER_SCRIPT}
      <script>
        play(${toScriptValue(request)});
      </script>
    </html>`;

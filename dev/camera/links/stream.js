import { admit } from "../firmware/access.js";
import { drawLiveFrame } from "../pictures/index.js";
import { actionAt, currentFrame, FRAME_MS } from "../pictures/liveAction.js";
import { lightAt } from "../pictures/weather.js";

function partOf(jpeg, timestampMs) {
  const lines = [
    "--frame",
    "Content-Type: image/jpeg",
    `Content-Length: ${jpeg.length}`,
    `X-Timestamp: ${timestampMs}`,
  ];
  const head = `${lines.join("\r\n")}\r\n\r\n`;
  return Buffer.concat([Buffer.from(head), jpeg, Buffer.from("\r\n")]);
}

/** The live picture. Frames keep to the clock, so a slow link skips them. */
export function createStream(device) {
  const { claim, clock, habitat, memory, timers } = device;
  const stream = { isFrozen: false, watchers: new Set(), watch };

  function currentLight() {
    const { nightMode } = memory.settings.values;
    return lightAt(clock.now(), clock.utcOffsetMinutes(), nightMode);
  }

  async function* frames(request, viewer) {
    let frame = 0;
    while (stream.watchers.has(request) && !claim.isRevoked(viewer)) {
      frame = Math.max(frame + 1, currentFrame());
      const jpeg = await drawLiveFrame(
        habitat,
        currentLight(),
        actionAt(frame),
      );
      await timers.wait(frame * FRAME_MS - Date.now());
      if (!stream.isFrozen) yield partOf(jpeg, clock.now());
    }
  }

  function watch(request) {
    const viewer = admit(claim, request, { role: "viewer" });
    stream.watchers.add(request);
    const headers = { "Content-Type": "application/octet-stream" };
    return { status: 200, headers, chunks: frames(request, viewer) };
  }

  return stream;
}

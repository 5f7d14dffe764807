import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { FRAMES_PER_SECOND } from "./liveAction.js";
import { drawScene } from "./scene.js";
import { SIZES } from "./sizes.js";
import { sceneOf } from "./visit.js";

const LONGEST_ACTION_SECONDS = 4;
const BOX_HEADER_BYTES = 8;
const TIMESCALE_OFFSET = 16;
const ENCODER_SETTINGS = {
  ...SIZES.video,
  frameRate: FRAMES_PER_SECOND,
  groupOfPictures: FRAMES_PER_SECOND,
  quantizationParameter: 26,
  speed: 10,
};

async function encode(file, frameCount) {
  const worker = new Worker(new URL("clipWorker.js", import.meta.url), {
    workerData: ENCODER_SETTINGS,
    execArgv: [],
  });
  const finished = once(worker, "message");
  for (let frame = 0; frame < frameCount; frame += 1) {
    const fromMiddle =
      (frame - frameCount / 2) / (LONGEST_ACTION_SECONDS * FRAMES_PER_SECOND);
    const image = await drawScene(
      sceneOf(file, file.progress + fromMiddle),
      SIZES.video,
    );
    worker.postMessage(await image.raw().toBuffer());
  }
  worker.postMessage(null);
  const [mp4] = await finished;
  return Buffer.from(mp4);
}

/** Slows the movie's and the track's clocks, which is far cheaper than more frames. */
function slowDown(mp4, factor) {
  for (const box of ["mvhd", "mdhd"]) {
    const offset = mp4.lastIndexOf(box) + TIMESCALE_OFFSET;
    mp4.writeUInt32BE(Math.ceil(mp4.readUInt32BE(offset) / factor), offset);
  }
}

/** Opens a box that players skip, so the rest of the file's size can be anything. */
function freeBoxHeader(bytes) {
  const header = Buffer.from("\0\0\0\0free");
  const isStatable = bytes >= BOX_HEADER_BYTES && bytes < 2 ** 32;
  if (isStatable) header.writeUInt32BE(bytes);
  return header;
}

/** The playable start of a video file. */
export async function drawClip(file) {
  const actionSeconds = Math.min(file.seconds, LONGEST_ACTION_SECONDS);
  const mp4 = await encode(file, actionSeconds * FRAMES_PER_SECOND);
  slowDown(mp4, file.seconds / actionSeconds);
  return Buffer.concat([mp4, freeBoxHeader(file.size - mp4.length)]);
}

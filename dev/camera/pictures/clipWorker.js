// The encoder blocks and takes over the process's exception handlers, hence a thread.
import { parentPort, workerData } from "node:worker_threads";
import h264 from "h264-mp4-encoder";

const encoder = Object.assign(await h264.createH264MP4Encoder(), workerData);
encoder.initialize();

parentPort.on("message", (frame) => {
  if (frame) return encoder.addFrameRgba(frame);
  encoder.finalize();
  parentPort.postMessage(encoder.FS.readFile(encoder.outputFilename));
  parentPort.close();
});

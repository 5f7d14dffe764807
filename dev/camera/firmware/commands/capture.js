import { entryOf } from "../reports.js";

const newFileResults = (file, slot) => ({
  _storageID: slot.card.storageId,
  _entry: entryOf(file, slot),
});

export const captureCommands = {
  "camera.takePicture": {
    role: "operator",
    takesMs: (tuning) => tuning.captureMs,
    run({ capture, slot }) {
      const results = newFileResults(capture.shoot({ type: "image" }), slot);
      return { fileUrl: results._entry.fileUrl, ...results };
    },
  },
  "camera.startCapture": {
    role: "operator",
    run({ capture }) {
      capture.startRecording();
      return { _recordingStartMs: capture.recordingStartMs() };
    },
  },
  "camera.stopCapture": {
    role: "operator",
    run({ capture, slot }) {
      const results = newFileResults(capture.stopRecording(), slot);
      return { fileUrls: [results._entry.fileUrl], ...results };
    },
  },
};

import { Failure } from "../transport/index.js";

const MESSAGES = {
  phoneFull: "This phone is too full. Make some room on it, then carry on.",
  phoneStorage: "The phone's storage could not be used. Try again.",
  newerFormat: "A newer Gloaming stored these files. Update the app.",
  otherCard:
    "The rest are on a card that is not in the camera. Put it back, or cancel if it has been emptied.",
  damaged: "The file arrived damaged. Try again.",
  unreadable: "The camera could not send this file. It may be damaged.",
  noPicture: "The camera has no picture of this file.",
  galleryDenied:
    "Gloaming may not add to your gallery. Allow it in your phone's settings.",
  galleryRefused: "The gallery would not take this file. You can share it.",
  shareFailed: "The file could not be shared. Try again.",
  notDeleted: "The camera could not delete it. It may be write-protected.",
  noCopy: "This phone has no checked copy, so it was left on the card.",
};

export const failure = (code, details) =>
  new Failure(code, MESSAGES[code], details);

/** Whatever is not already in plain words came from the phone's file system. */
export const inPlainWords = (cause) =>
  cause instanceof Failure ? cause : failure("phoneStorage", { cause });

/** Wraps an action that screens call, so that they can show whatever it throws. */
export const plainly =
  (action) =>
  (...args) =>
    action(...args).catch((cause) => Promise.reject(inPlainWords(cause)));

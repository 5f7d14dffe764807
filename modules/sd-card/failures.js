import { Failure } from "../transport/index.js";

const MESSAGES = {
  phoneFull: "This phone is too full. Make some room on it, then carry on.",
  phoneStorage: "The phone's storage could not be used. Try again.",
  newerFormat: "A newer Gloaming stored these files. Update the app.",
  otherCard:
    "The camera no longer has the card that these are on. Put it back or, if it was emptied or formatted, cancel the rest.",
  damaged: "The file arrived damaged. Try again.",
  unreadable: "The camera could not send this file. It may be damaged.",
  noPicture: "The camera has no picture of this file.",
  galleryDenied:
    "Gloaming may not add to your gallery. Allow it in your phone's settings.",
  galleryRefused: "The gallery would not take this file. You can share it.",
  mayBeInGallery:
    "This may be in your gallery already. Look there, and move it again if it is not.",
  copyLost:
    "This copy is damaged. If the file is still on the card, save it again.",
  shareFailed: "The file could not be shared. Try again.",
  notDeleted: "The camera could not delete it. It may be write-protected.",
  noCopy: "This phone has no checked copy, so it was left on the card.",
  newCapture:
    "The camera has just taken a file that is not saved, so the card was not formatted.",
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

import { extname } from "node:path";

const CONTENT_TYPES = new Map([
  [".jpg", "image/jpeg"],
  [".jpeg", "image/jpeg"],
  [".mp4", "video/mp4"],
  [".mov", "video/quicktime"],
  [".avi", "video/x-msvideo"],
]);

export const contentTypeOf = (name) =>
  CONTENT_TYPES.get(extname(name).toLowerCase());

/** "image", "video", or undefined for a file that is not media. */
export const mediaTypeOf = (name) => contentTypeOf(name)?.split("/")[0];

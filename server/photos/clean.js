import sharp from "sharp";
import { ApiError } from "../http/errors.js";

const PHOTO_FORMATS = ["jpeg", "png", "webp"];
const MAX_PIXELS = 25_000_000;
const STORED_EDGE = 1600;

/** Draws the picture afresh as a JPEG, which leaves its position and all other metadata behind. */
export async function cleanPhoto(bytes) {
  try {
    const photo = sharp(bytes, {
      limitInputPixels: MAX_PIXELS,
      autoOrient: true,
    });
    const { format } = await photo.metadata();
    if (!PHOTO_FORMATS.includes(format)) throw new Error("Not a photo");
    return await photo
      .resize(STORED_EDGE, STORED_EDGE, {
        fit: "inside",
        withoutEnlargement: true,
      })
      .jpeg()
      .toBuffer();
  } catch {
    throw new ApiError("notAnImage");
  }
}

import { Failure, fromBase64 } from "@gloaming/modules/transport";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

const MAX_SIDE_PIXELS = 1600;
const SAVE_OPTIONS = { format: SaveFormat.JPEG, compress: 0.75, base64: true };

async function saveResizedCopy(uri) {
  const editor = ImageManipulator.manipulate(uri);
  // The picker gives a size of zero for some sources, so the photo is measured.
  const { width, height } = await editor.renderAsync();
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    editor.resize({ [width > height ? "width" : "height"]: MAX_SIDE_PIXELS });
  }
  const image = await editor.renderAsync();
  return image.saveAsync(SAVE_OPTIONS);
}

/** Deletes both temporary files, because the picker's keeps the GPS metadata. */
async function readPickedPhoto(pickedUri, temporaryFiles) {
  try {
    const { uri: resizedUri, base64 } = await saveResizedCopy(pickedUri);
    await temporaryFiles.remove(resizedUri);
    return {
      bytes: fromBase64(base64),
      uri: `data:image/jpeg;base64,${base64}`,
    };
  } finally {
    await temporaryFiles.remove(pickedUri);
  }
}

/** Resolves to a resized JPEG as `{ bytes, uri }`, or null if the user cancels. */
async function pickPhoto(launchPicker, temporaryFiles) {
  try {
    const { canceled, assets } = await launchPicker({ mediaTypes: ["images"] });
    if (canceled) return null;
    return await readPickedPhoto(assets[0].uri, temporaryFiles);
  } catch (cause) {
    throw new Failure(
      "unreadable",
      "That photo could not be opened. Try another.",
      { cause },
    );
  }
}

export const chooseMountPhoto = (temporaryFiles) =>
  pickPhoto(launchImageLibraryAsync, temporaryFiles);

export async function takeMountPhoto(temporaryFiles) {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) {
    throw new Failure(
      "cameraDenied",
      "Gloaming isn't allowed to use this phone's camera. Allow it in settings, or choose a photo.",
    );
  }
  return pickPhoto(launchCameraAsync, temporaryFiles);
}

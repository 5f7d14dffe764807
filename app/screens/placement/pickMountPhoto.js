import { Failure } from "@gloaming/modules/transport";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

const LONGEST_SIDE = 1600;
const AS_JPEG = { format: SaveFormat.JPEG, compress: 0.75 };

async function shrink(uri) {
  const editor = ImageManipulator.manipulate(uri);
  // The picker gives a size of zero for some sources, so the photo is measured.
  const { width, height } = await editor.renderAsync();
  if (Math.max(width, height) > LONGEST_SIDE) {
    editor.resize({ [width > height ? "width" : "height"]: LONGEST_SIDE });
  }
  const image = await editor.renderAsync();
  return (await image.saveAsync(AS_JPEG)).uri;
}

/** The address of a small JPEG, or null if the user backed out. */
async function pickWith(launch) {
  try {
    const { canceled, assets } = await launch({ mediaTypes: ["images"] });
    return canceled ? null : await shrink(assets[0].uri);
  } catch (cause) {
    throw new Failure(
      "unreadable",
      "That photo could not be opened. Try another.",
      { cause },
    );
  }
}

export const chooseMountPhoto = () => pickWith(launchImageLibraryAsync);

export async function takeMountPhoto() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) {
    throw new Failure(
      "cameraDenied",
      "Gloaming isn't allowed to use this phone's camera. Allow it in settings, or choose a photo.",
    );
  }
  return pickWith(launchCameraAsync);
}

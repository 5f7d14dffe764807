import { Asset, requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";
import files from "./files";

const ANDROID_11 = 30;
const WRITE_ONLY = true;

/** Adds to the photo library, and never asks to read it. */
export default {
  async requestAccess() {
    if (Platform.OS === "android" && Platform.Version >= ANDROID_11) {
      return true;
    }
    const { granted } = await requestPermissionsAsync(WRITE_ONLY);
    return granted;
  },

  async save(path) {
    await Asset.create(await files.uri(path));
  },
};

import { File, Paths } from "expo-file-system";

/** Files that other libraries write to the cache directory and identify by URI. */
export default {
  async remove(uri) {
    // For an unknown media type, Android's picker returns the user's original.
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};

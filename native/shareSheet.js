import Share from "react-native-share";
import files from "./files";

export default {
  /** The paths must lie in `cache/`: Android lets other apps read nothing else of ours. */
  async open(paths, mimeType) {
    const urls = await Promise.all(paths.map(files.uri));
    await Share.open({ urls, type: mimeType, failOnCancel: false });
  },
};

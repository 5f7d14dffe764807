// The preset passes on only those classes that have a method.
class Asset {
  static create = jest.fn();
  getUri() {}
}

class VideoPlayer extends globalThis.expo.SharedObject {
  static played = [];

  constructor(source) {
    super();
    this.source = source;
  }

  startObserving() {
    setTimeout(() => this.emit("statusChange", { status: "readyToPlay" }));
  }

  play() {
    VideoPlayer.played.push(this.source);
  }

  release() {}
}

const pickedPhoto = {
  uri: "file:///picked.heic",
  width: 4032,
  height: 3024,
  async saveAsync() {
    const { File, Paths } = require("expo-file-system");
    const file = new File(Paths.cache, "edited.jpg");
    file.write("pixels");
    return file;
  },
};

export default {
  ExpoImageManipulator: {
    manipulate: () => ({ resize() {}, renderAsync: async () => pickedPhoto }),
  },
  ExpoMediaLibraryNext: {
    Album: class {},
    Query: class {},
    Asset,
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  },
  ExponentImagePicker: {
    launchImageLibraryAsync: async () => ({ assets: [pickedPhoto] }),
  },
  ExpoVideo: { VideoPlayer },
};

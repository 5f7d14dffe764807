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

function writeCacheFile(name) {
  const { File, Paths } = require("expo-file-system");
  const file = new File(Paths.cache, name);
  file.write("pixels");
  return { uri: file.uri, base64: btoa("pixels") };
}

const renderedImage = {
  width: 4032,
  height: 3024,
  saveAsync: async () => writeCacheFile("resized.jpg"),
};

export default {
  ExpoImageManipulator: {
    manipulate: () => ({ resize() {}, renderAsync: async () => renderedImage }),
  },
  ExpoMediaLibraryNext: {
    Album: class {},
    Query: class {},
    Asset,
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  },
  ExponentImagePicker: {
    launchImageLibraryAsync: async () => ({
      assets: [writeCacheFile("picked.heic")],
    }),
  },
  ExpoVideo: { VideoPlayer },
};

const { version } = require("./package.json");
const readBuildSettings = require("./plugins/readBuildSettings");

const APP_ID = "app.gloaming";
const GROUND = "#000000";

const REASONS = {
  bluetooth:
    "Gloaming uses Bluetooth to find, pair and control your trail cameras.",
  localNetwork:
    "Gloaming reaches your trail cameras over WiFi for live view and files.",
  location: "Gloaming uses your position to record where you put a camera.",
  camera: "Take a photo of the mount, so that it is easy to find again.",
  choosePhoto: "Choose a photo of the mount, so that it is easy to find again.",
  savePhotos:
    "Gloaming adds the photos and videos that you save to your library.",
};

const { apiUrl, googleMapsKey } = readBuildSettings(process.env);

module.exports = {
  name: "Gloaming",
  slug: "gloaming",
  scheme: "gloaming",
  version,
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "dark",
  backgroundColor: GROUND,
  icon: "./assets/icon.png",
  extra: { apiUrl, hasGoogleMapsKey: Boolean(googleMapsKey) },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: REASONS.localNetwork,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    // A backup would take camera positions to servers outside the EEA.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundImage: "./assets/adaptive-background.png",
    },
    // Libraries declare these; Gloaming only adds to the gallery and never reads it.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    // Manifest plugins run last to first, so this one sees what ble-plx declared.
    "./plugins/withScanNeverForLocation",
    ["react-native-ble-plx", { bluetoothAlwaysPermission: REASONS.bluetooth }],
    "react-native-wifi-reborn",
    "./plugins/withRoomyStorage",
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsKey }],
    // Cameras speak plain HTTP on their own network.
    ["expo-build-properties", { android: { usesCleartextTraffic: true } }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: REASONS.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: REASONS.camera,
        photosPermission: REASONS.choosePhoto,
        microphonePermission: false,
      },
    ],
    [
      "expo-media-library",
      {
        photosPermission: REASONS.choosePhoto,
        savePhotosPermission: REASONS.savePhotos,
        granularPermissions: [],
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 180,
        backgroundColor: GROUND,
      },
    ],
  ],
};

const { withAndroidManifest } = require("expo/config-plugins");

const SCAN = "android.permission.BLUETOOTH_SCAN";

/**
 * Lets Android 12 and later scan without location permission. ble-plx's own
 * option also caps the location permissions, which placements need.
 */
module.exports = (config) =>
  withAndroidManifest(config, (project) => {
    const scan = project.modResults.manifest["uses-permission"].find(
      (permission) => permission.$["android:name"] === SCAN,
    );
    scan.$["android:usesPermissionFlags"] = "neverForLocation";
    return project;
  });

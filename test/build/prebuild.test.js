import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { cp, mkdtemp, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, before, test } from "node:test";
import plist from "@expo/plist";
import configPlugins from "expo/config-plugins.js";
import { ROOT, runExpo } from "../../dev/expoCli.js";

const { Manifest } = configPlugins.AndroidConfig;
const MANIFEST = "src/main/AndroidManifest.xml";
const SETTINGS = { API_URL: "https://api.test", GOOGLE_MAPS_KEY: "maps-key" };

let project, application, permissions, info, entitlements;

const readPlist = async (name) =>
  plist.default.parse(
    await readFile(join(project, "ios/Gloaming", name), "utf8"),
  );

function permissionsIn({ manifest }) {
  return ["uses-permission", "uses-permission-sdk-23"]
    .flatMap((tag) => manifest[tag] ?? [])
    .map(({ $ }) => ({
      name: $["android:name"].replace("android.permission.", ""),
      flags: $["android:usesPermissionFlags"],
      lastVersion: $["android:maxSdkVersion"],
      isBlocked: $["tools:node"] === "remove",
    }));
}

/** What Gradle will merge in from the libraries' own manifests. */
async function libraryPermissions() {
  const { dependencies } = JSON.parse(
    await readFile(join(ROOT, "package.json")),
  );
  const manifests = await Promise.all(
    Object.keys(dependencies)
      .map((name) => join(ROOT, "node_modules", name, "android", MANIFEST))
      .filter(existsSync)
      .map((path) => configPlugins.XML.readXMLAsync({ path })),
  );
  return manifests.flatMap(permissionsIn);
}

before(async () => {
  project = await mkdtemp(join(tmpdir(), "gloaming-prebuild-"));
  for (const name of ["package.json", "app.config.js", "assets", "plugins"]) {
    await cp(join(ROOT, name), join(project, name), { recursive: true });
  }
  await symlink(join(ROOT, "node_modules"), join(project, "node_modules"));
  await runExpo(["prebuild", "--no-install"], { cwd: project, env: SETTINGS });

  const manifest = await Manifest.readAndroidManifestAsync(
    join(project, "android/app", MANIFEST),
  );
  application = Manifest.getMainApplication(manifest);
  permissions = permissionsIn(manifest);
  info = await readPlist("Info.plist");
  entitlements = await readPlist("Gloaming.entitlements");
});

after(() => rm(project, { recursive: true }));

test("Android asks only for the permissions that the app uses", async () => {
  const declared = [...permissions, ...(await libraryPermissions())];
  const names = new Set(declared.map(({ name }) => name));
  for (const { name, isBlocked } of permissions) {
    if (isBlocked) names.delete(name);
  }
  assert.deepEqual([...names].sort(), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "ACCESS_WIFI_STATE",
    "BLUETOOTH",
    "BLUETOOTH_ADMIN",
    "BLUETOOTH_CONNECT",
    "BLUETOOTH_SCAN",
    "CAMERA",
    "CHANGE_NETWORK_STATE",
    "CHANGE_WIFI_STATE",
    "INTERNET",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("Android scans without location, and has location on every version", () => {
  const scan = permissions.find(({ name }) => name === "BLUETOOTH_SCAN");
  assert.equal(scan.flags, "neverForLocation");

  const capped = permissions.filter(
    ({ name, lastVersion }) => name.endsWith("LOCATION") && lastVersion,
  );
  assert.deepEqual(capped, []);
});

test("an Android release reaches a camera over HTTP and is not backed up", () => {
  assert.equal(application.$["android:usesCleartextTraffic"], "true");
  assert.equal(application.$["android:allowBackup"], "false");
});

test("Android gets the maps key", () => {
  const key = application["meta-data"].find(
    ({ $ }) => $["android:name"] === "com.google.android.geo.API_KEY",
  );
  assert.equal(key.$["android:value"], SETTINGS.GOOGLE_MAPS_KEY);
});

test("Android's storage has room for a large account", async () => {
  const properties = await readFile(
    join(project, "android/gradle.properties"),
    "utf8",
  );
  assert.match(properties, /^AsyncStorage_db_size_in_MB=64$/m);
});

test("iOS asks only for what the app uses, each in the app's own words", () => {
  const reasons = Object.keys(info).filter((key) =>
    key.endsWith("UsageDescription"),
  );
  assert.deepEqual(reasons.sort(), [
    "NSBluetoothAlwaysUsageDescription",
    "NSCameraUsageDescription",
    "NSLocalNetworkUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryAddUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  for (const key of reasons) assert.doesNotMatch(info[key], /^Allow|Expo/);
  assert.equal(info.UIBackgroundModes, undefined);
});

test("iOS allows plain HTTP on the local network alone", () => {
  assert.deepEqual(
    { ...info.NSAppTransportSecurity },
    { NSAllowsLocalNetworking: true },
  );
});

test("iOS may join a camera's hotspot", () => {
  assert.deepEqual(
    { ...entitlements },
    {
      "com.apple.developer.networking.HotspotConfiguration": true,
      "com.apple.developer.networking.wifi-info": true,
    },
  );
});

test("an invitation's link opens the app on both systems", () => {
  const iosSchemes = info.CFBundleURLTypes.flatMap(
    (type) => type.CFBundleURLSchemes,
  );
  const androidSchemes = application.activity[0]["intent-filter"]
    .flatMap((filter) => filter.data ?? [])
    .map(({ $ }) => $["android:scheme"]);
  assert.ok(iosSchemes.includes("gloaming"));
  assert.ok(androidSchemes.includes("gloaming"));
});

test("the live view can be turned sideways on both systems", () => {
  assert.ok(
    info.UISupportedInterfaceOrientations.includes(
      "UIInterfaceOrientationLandscapeLeft",
    ),
  );
  assert.equal(
    application.activity[0].$["android:screenOrientation"],
    "unspecified",
  );
});

import { waitFor } from "@testing-library/react-native";
import { NativeModules, PermissionsAndroid, Platform } from "react-native";
import { CONNECT_ERRORS } from "react-native-wifi-reborn";
import { createPhoneWifi } from "../modules/camera-link/wifi/phoneWifi";
import wifi from "./wifi";

const HOTSPOT = { ssid: "Tawny-0417", password: "kq3v8x2mfw7d" };

// Each system's native module has only its own ways of leaving a network.
const LEAVING = Platform.select({
  ios: [["disconnectFromSSID", HOTSPOT.ssid]],
  android: [
    ["forceWifiUsageWithOptions", false, { noInternet: false }],
    ["disconnect"],
    ["isRemoveWifiNetwork", HOTSPOT.ssid],
  ],
});

const native = NativeModules.WifiManager;

let calls;
let cloud;
let phoneWifi;
let controller;
const join = () => phoneWifi.join(HOTSPOT, controller.signal);

beforeEach(() => {
  jest.spyOn(PermissionsAndroid, "requestMultiple").mockResolvedValue({});
  calls = [];
  native.connectToProtectedWifiSSID = jest.fn(async () => {});
  for (const [name] of LEAVING) {
    native[name] = async (...args) => {
      calls.push([name, ...args]);
      throw new Error("couldNotGetConnectivityManager");
    };
  }
  cloud = { setPaused: jest.fn() };
  controller = new AbortController();
  phoneWifi = createPhoneWifi({ wifi, device: { os: Platform.OS } }, cloud);
});

test("a join has a minute, in seconds, and pauses sync", async () => {
  expect(await join()).toBe("joined");

  expect(native.connectToProtectedWifiSSID).toHaveBeenCalledWith({
    ...HOTSPOT,
    isWEP: false,
    isHidden: false,
    timeout: 60,
  });
  expect(cloud.setPaused).toHaveBeenLastCalledWith(true);
});

test("leaving tries every call even if each fails, then resumes sync", async () => {
  await join();
  await phoneWifi.leave();

  expect(calls).toEqual(LEAVING);
  expect(cloud.setPaused).toHaveBeenLastCalledWith(false);
});

test.each([
  ["unableToConnect", "unsure"],
  ["android10ImmediatelyDroppedConnection", "unsure"],
  ["userDenied", "refused"],
  ["locationPermissionMissing", "refused"],
])("%s counts as %s", async (name, outcome) => {
  const code = CONNECT_ERRORS[name];
  native.connectToProtectedWifiSSID.mockRejectedValue({ code });

  expect(await join()).toBe(outcome);
});

test("a join that is accepted after it was cancelled is undone", async () => {
  let accept;
  native.connectToProtectedWifiSSID = () =>
    new Promise((yes) => (accept = yes));
  const joining = join();
  await waitFor(() => expect(accept).toBeDefined());
  controller.abort();
  await expect(joining).rejects.toMatchObject({ code: "aborted" });
  await phoneWifi.leave();

  accept();

  await waitFor(() => expect(calls).toEqual([...LEAVING, ...LEAVING]));
});

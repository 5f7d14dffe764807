import {
  createCameraLink,
  createReassembler,
  toPackets,
} from "@gloaming/modules/camera-link";
import { encodeText, fromBase64, toBase64 } from "@gloaming/modules/transport";
import { waitFor } from "@testing-library/react-native";
import {
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from "react-native";
import { createStore } from "zustand/vanilla";
import bluetooth from "./bluetooth";

const SERIAL = "GL24000417";
const INFO = { model: "Tawny", serialNumber: SERIAL, firmwareVersion: "1.4.2" };
const DEVICE = {
  id: "AA:BB",
  mtu: 23,
  localName: "Tawny-0417",
  rssi: -55,
  manufacturerData: toBase64(Uint8Array.of(255, 255, ...encodeText(SERIAL))),
};

const nativeError = (fields) => new Error(JSON.stringify(fields));
const emit = (event, value) => DeviceEventEmitter.emit(event, value);

/** The library's native half, with one camera nearby that only tells its info. */
function fakeNativeModule() {
  const reassembler = createReassembler();
  let monitorId;

  function answer({ id }) {
    for (const packet of toPackets({ id, status: 200, body: INFO }, 20)) {
      emit("ReadEvent", [null, { value: toBase64(packet) }, monitorId]);
    }
  }

  return {
    createClient: jest.fn(),
    destroyClient: jest.fn(async () => {}),
    state: jest.fn(async () => "PoweredOn"),
    startDeviceScan: jest.fn(async () => emit("ScanEvent", [null, DEVICE])),
    stopDeviceScan: async () => {},
    isDeviceConnected: async () => false,
    connectToDevice: jest.fn(async () => DEVICE),
    cancelDeviceConnection: () =>
      Promise.reject(nativeError({ errorCode: 205 })),
    discoverAllServicesAndCharacteristicsForDevice: async () => DEVICE,
    servicesForDevice: async () => [],
    requestMTUForDevice: () => Promise.reject(nativeError({ errorCode: 206 })),
    cancelTransaction: async () => {},
    monitorCharacteristicForDevice: (...args) =>
      new Promise(() => (monitorId = args[3])),
    writeCharacteristicForDevice: jest.fn(async (...args) => {
      const request = reassembler.push(fromBase64(args[3]).slice(0, 20));
      if (request) answer(request);
      return {};
    }),
  };
}

const native = NativeModules.BlePlx;

let link;
let pairing;
let askAndroid;
const session = () => pairing.store.getState();

const answerAll = (answer) => async (permissions) =>
  Object.fromEntries(permissions.map((name) => [name, answer]));

async function findCamera() {
  pairing.start();
  const isListed = () => expect(session().cameras).toHaveLength(1);
  await waitFor(isListed, { timeout: 20_000 });
}

beforeEach(() => {
  Object.assign(native, fakeNativeModule());
  askAndroid = jest
    .spyOn(PermissionsAndroid, "requestMultiple")
    .mockImplementation(answerAll("granted"));
  link = createCameraLink({
    platform: {
      bluetooth,
      wifi: {},
      device: { os: Platform.OS },
      crypto: { randomUUID: () => "id" },
    },
    cloud: { store: createStore(() => ({})) },
  });
  pairing = link.createPairing();
});

afterEach(async () => {
  await pairing.close();
  await link.stop();
  jest.restoreAllMocks();
});

test("reads a camera's info at 20 bytes a packet, after a failed connect", async () => {
  native.connectToDevice.mockRejectedValueOnce(
    nativeError({ errorCode: 201, androidErrorCode: 133 }),
  );

  await findCamera();
  await pairing.choose(SERIAL);

  expect(session()).toMatchObject({
    state: "authenticating",
    info: { serial: SERIAL, firmware: "1.4.2" },
  });
  expect(DeviceEventEmitter.listenerCount("ScanEvent")).toBe(0);
});

test.each([
  ["works", async () => {}],
  ["rejects", () => Promise.reject(nativeError({ errorCode: 0 }))],
  ["never answers", () => new Promise(() => {})],
])("Retry makes a new native client when destroy %s", async (_, destroy) => {
  native.destroyClient.mockImplementationOnce(destroy);

  await findCamera();
  await findCamera();

  expect(native.destroyClient).toHaveBeenCalledTimes(1);
  expect(native.createClient).toHaveBeenCalledTimes(2);
  expect(DeviceEventEmitter.listenerCount("ScanEvent")).toBe(1);
});

test("the scan waits for a new manager to learn its state", async () => {
  native.state.mockResolvedValueOnce("Unknown");

  pairing.start();
  await waitFor(() => expect(native.state).toHaveBeenCalled());
  expect(session().state).toBe("idle");

  emit("StateChangeEvent", "PoweredOn");
  await waitFor(() => expect(session().state).toBe("scanning"));
});

test("a scan failure that reaches only the listener is explained", async () => {
  native.startDeviceScan.mockImplementation(async () =>
    emit("ScanEvent", [JSON.stringify({ errorCode: 601 }), null]),
  );

  await pairing.start();

  expect(session().error.code).toBe("locationOff");
});

test("a stale bond tells the user to forget the camera", async () => {
  native.connectToDevice.mockRejectedValue(
    nativeError({ errorCode: 200, reason: "Peer removed pairing information" }),
  );

  await findCamera();
  await pairing.choose(SERIAL);

  expect(session().error.message).toMatch(/Forget the camera/);
});

test("a refused permission is told apart from other failures", async () => {
  askAndroid.mockImplementation(answerAll("never_ask_again"));
  if (Platform.OS === "ios") native.state.mockResolvedValue("Unauthorized");

  await pairing.start();

  expect(session().error.code).toBe("bluetoothDenied");
  expect(native.startDeviceScan).not.toHaveBeenCalled();
});

test.each([
  [30, ["ACCESS_FINE_LOCATION"]],
  [31, ["BLUETOOTH_SCAN", "BLUETOOTH_CONNECT"]],
])("only Android asks, at API %i for %j", async (level, names) => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(level);
  const permissions = names.map((name) => `android.permission.${name}`);

  expect(await bluetooth.requestPermission()).toBe(true);

  expect(askAndroid.mock.calls.flat(2)).toEqual(
    Platform.OS === "android" ? permissions : [],
  );
});

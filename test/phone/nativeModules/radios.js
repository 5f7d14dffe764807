import { DeviceEventEmitter, NativeModules, Platform } from "react-native";
import { createBluetoothModule } from "../../../dev/stand-ins/bluetoothModule";
import { createPhone } from "../../../dev/stand-ins/phone";
import createWifi from "../../../dev/stand-ins/wifi";

const emit = (event, value) => DeviceEventEmitter.emit(event, value);

// The library reads a native error's fields from its message.
const asNativeError = ({ errorCode, reason }) =>
  new Error(JSON.stringify({ errorCode, reason }));

/** A call that answers with the device, as most of the library's do. */
function onDevice(call) {
  return async (id, ...values) => {
    try {
      return { ...(await call(id, ...values)), id };
    } catch (error) {
      throw asNativeError(error);
    }
  };
}

function bluetoothHalf(radio) {
  let monitorId;
  radio.listeners.add(({ type, address: id, ...heard }) => {
    if (type === "advertisement") emit("ScanEvent", [null, { ...heard, id }]);
    if (type === "notification") emit("ReadEvent", [null, heard, monitorId]);
    if (type === "disconnected") emit("DisconnectionEvent", [null, { id }]);
  });

  return {
    createClient() {},
    destroyClient: async () => radio.destroyClient(),
    state: async () => radio.state(),
    startDeviceScan: async () => radio.startScan(),
    stopDeviceScan: async () => radio.stopScan(),
    isDeviceConnected: async () => false,
    connectToDevice: onDevice(radio.connect),
    cancelDeviceConnection: onDevice(radio.cancel),
    discoverAllServicesAndCharacteristicsForDevice: onDevice(radio.discover),
    servicesForDevice: async () => [],
    requestMTUForDevice: onDevice(radio.requestMtu),
    writeCharacteristicForDevice: onDevice((id, service, uuid, value) =>
      radio.write(id, value),
    ),
    monitorCharacteristicForDevice(id, service, uuid, transactionId) {
      monitorId = transactionId;
      return new Promise(() => {});
    },
    cancelTransaction: async () => {},
  };
}

function wifiHalf({ connectToProtectedWifiSSID, ...onlyOnAndroid }) {
  return {
    connectToProtectedWifiSSID,
    ...Platform.select({
      android: onlyOnAndroid,
      ios: { disconnectFromSSID: onlyOnAndroid.disconnect },
    }),
  };
}

/** Puts the Bluetooth and WiFi libraries' native halves on the simulated cameras' air. */
export function tuneRadiosTo(airUrl) {
  const phone = createPhone({ airUrl });
  const { BlePlx, WifiManager } = NativeModules;
  Object.assign(BlePlx, bluetoothHalf(createBluetoothModule(phone)));
  Object.assign(WifiManager, wifiHalf(createWifi(phone).manager));
  return phone;
}

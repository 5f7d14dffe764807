import { PermissionsAndroid, Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";
import requestOnAndroid from "./requestOnAndroid";

const FIRST_API_WITH_BLUETOOTH_PERMISSIONS = 31;

function neededPermissions() {
  const { PERMISSIONS } = PermissionsAndroid;
  return Platform.Version >= FIRST_API_WITH_BLUETOOTH_PERMISSIONS
    ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
    : [PERMISSIONS.ACCESS_FINE_LOCATION];
}

export default {
  BleManager,
  requestPermission: () => requestOnAndroid(neededPermissions()),
};

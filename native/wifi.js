import { PermissionsAndroid } from "react-native";
import WifiManager from "react-native-wifi-reborn";
import requestOnAndroid from "./requestOnAndroid";

const { PERMISSIONS } = PermissionsAndroid;

// A join needs precise location, which Android 12 grants only beside approximate.
const NEEDED_PERMISSIONS = [
  PERMISSIONS.ACCESS_FINE_LOCATION,
  PERMISSIONS.ACCESS_COARSE_LOCATION,
];

export default {
  manager: WifiManager,
  requestPermission: () => requestOnAndroid(NEEDED_PERMISSIONS),
};

import Constants from "expo-constants";
import { Platform } from "react-native";

export const { apiUrl } = Constants.expoConfig.extra;

export const device = {
  os: Platform.OS,
  name: Constants.deviceName,
  appVersion: Constants.expoConfig.version,
};

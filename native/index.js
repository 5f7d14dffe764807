import AsyncStorage from "@react-native-async-storage/async-storage";
import { fetch } from "expo/fetch";
import { openSettings } from "expo-linking";
import bluetooth from "./bluetooth";
import { apiUrl, device } from "./build";
import connectivity from "./connectivity";
import crypto from "./crypto";
import files from "./files";
import gallery from "./gallery";
import keepAwake from "./keepAwake";
import location from "./location";
import map from "./map";
import secrets from "./secrets";
import shareSheet from "./shareSheet";
import temporaryFiles from "./temporaryFiles";
import TimePicker from "./TimePicker";
import WebView from "./WebView";
import wifi from "./wifi";

/** Everything that the app needs from a real phone. */
export default {
  apiUrl,
  bluetooth,
  connectivity,
  crypto,
  device,
  fetch,
  files,
  gallery,
  keepAwake,
  location,
  map,
  secrets,
  shareSheet,
  storage: AsyncStorage,
  systemSettings: { open: openSettings },
  temporaryFiles,
  TimePicker,
  WebView,
  wifi,
};

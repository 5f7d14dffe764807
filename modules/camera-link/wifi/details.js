/** The WiFi form's values as the camera takes them. */
export const toCameraWifi = ({ wifiMode, wifiSsid, wifiPassword }) => ({
  mode: wifiMode,
  ssid: wifiSsid,
  password: wifiPassword,
});

/** What a camera's record keeps of its WiFi report: never a password. */
export const toRecordWifi = ({ mode, ssid, origin }) => ({
  wifiMode: mode,
  wifiSsid: ssid,
  address: mode === "network" ? origin : null,
});

/** What a camera's record keeps of its status. */
export const toRecordStatus = (status) => ({
  batteryPct: status.batteryPct,
  sdTotalMb: status.sdTotalMb,
  sdUsedMb: status.sdUsedMb,
  recording: status.recording,
  temperatureC: status.temperatureC,
  reportedAt: status.reportedAt,
  cardState: status.cardState,
  storageId: status.storageId,
  newestFileId: status.newestFileId,
  fileCount: status.fileCount,
});

/** What a camera's record keeps of its WiFi report: never a password. */
export const toRecordWifi = ({ mode, ssid, origin }) => ({
  wifiMode: mode,
  wifiSsid: ssid,
  address: mode === "network" ? origin : null,
});

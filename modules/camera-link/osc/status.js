const BYTES_PER_MB = 1e6;

function cardStateOf(state) {
  if (state._storageID === null) return "missing";
  return state._cameraError.includes("MEMORY_FULL") ? "full" : "ready";
}

/** A camera's state in the app's own terms. `readAt` is on the phone's clock. */
export function toStatus(state, readAt) {
  const clockOffsetMs = Math.round(state._clockMs - readAt);
  const recording = state._captureStatus === "shooting";
  const recordingStartMs = state._recordingStartMs ?? state._clockMs;

  return {
    batteryPct: Math.round(state.batteryLevel * 100),
    sdTotalMb: Math.round(state._totalBytes / BYTES_PER_MB),
    sdUsedMb: Math.round(state._usedBytes / BYTES_PER_MB),
    recording,
    recordingSince: recording ? recordingStartMs - clockOffsetMs : null,
    temperatureC: state._boardTemp,
    reportedAt: new Date(readAt).toISOString(),
    cardState: cardStateOf(state),
    storageId: state._storageID,
    fileCount: state._fileCount,
    newestFileId: state._newestFileId,
    clockOffsetMs,
    utcOffsetMinutes: state._utcOffsetMinutes,
    settingsVersion: state._settingsVersion,
    claimNumber: state._claimNumber,
    revocationCount: state._revocationCount,
    wifi: state._wifi,
  };
}

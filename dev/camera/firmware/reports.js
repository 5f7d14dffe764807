import { hash } from "node:crypto";
import { temperatureAt } from "../pictures/weather.js";
import { formatDateTimeZone } from "./clock.js";

export function infoOf({ label, tuning }) {
  const port = Number(new URL(label.origin).port) || 80;
  return {
    manufacturer: "Gloaming",
    model: label.model,
    serialNumber: label.serial,
    firmwareVersion: label.firmware,
    api: [
      "/osc/info",
      "/osc/state",
      "/osc/commands/execute",
      "/osc/commands/status",
    ],
    endpoints: { httpPort: port, httpUpdatesPort: port },
    apiLevel: [2],
    _maxConnections: tuning.maxConnections,
  };
}

export const contentsOf = (card) => ({
  _storageID: card?.storageId ?? null,
  _fileCount: card?.files.length ?? 0,
  _newestFileId: card?.files.at(-1)?.id ?? 0,
});

function errorsOf(card) {
  if (!card) return ["NO_MEMORY"];
  return card.isFull() ? ["MEMORY_FULL"] : [];
}

export function stateOf({ memory, slot, capture, clock, claim, wifi }) {
  const { card } = slot;
  const state = {
    batteryLevel: memory.batteryPct / 100,
    storageUri: slot.storageUri(),
    _boardTemp: temperatureAt(clock.now(), clock.utcOffsetMinutes()),
    _captureStatus: capture.isRecording() ? "shooting" : "idle",
    _recordingStartMs: capture.recordingStartMs(),
    _cameraError: errorsOf(card),
    ...contentsOf(card),
    _totalBytes: card?.totalBytes ?? 0,
    _usedBytes: card?.usedBytes() ?? 0,
    _utcOffsetMinutes: clock.utcOffsetMinutes(),
    _settingsVersion: memory.settings.version,
    _claimNumber: memory.claim.claimNumber,
    _revocationCount: claim.revocationCount(),
    _wifi: { ...wifi.report(), password: undefined },
  };
  return {
    fingerprint: hash("sha1", JSON.stringify(state)).slice(0, 8),
    state: { ...state, _clockMs: clock.now() },
  };
}

export const entryOf = (file, slot) => ({
  name: file.name,
  fileUrl: `${slot.storageUri()}${file.id}/${encodeURIComponent(file.name)}`,
  size: file.size,
  dateTimeZone: formatDateTimeZone(file.takenAtMs, file.utcOffsetMinutes),
  width: file.width,
  height: file.height,
  _fileId: file.id,
  _fileType: file.type,
  _folder: file.folder,
  _recordTime: file.seconds,
});

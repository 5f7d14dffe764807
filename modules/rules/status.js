const STORAGE_WARNING_PERCENT = 90;
const BATTERY_WARNING_PERCENT = 15;

export function storagePercent(status) {
  if (!status?.sdTotalMb) return 0;
  return Math.round((status.sdUsedMb * 100) / status.sdTotalMb);
}

export const isStorageNearlyFull = (status) =>
  storagePercent(status) >= STORAGE_WARNING_PERCENT;

export const isBatteryLow = (status) =>
  status?.batteryPct <= BATTERY_WARNING_PERCENT;

export const hasUndeliveredRevocations = (camera) =>
  camera.revocationsDelivered < camera.revocationCount;

export const isInviteOpen = (invite, nowMs) =>
  invite.status === "pending" && Date.parse(invite.expiresAt) > nowMs;

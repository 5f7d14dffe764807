const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  cameraName: 40,
  siteName: 60,
  displayName: 60,
  notes: 500,
  email: 254,
  passwordMin: 8,
  passwordMax: 200,
  wifiSsidBytes: 32,
  wifiPasswordMin: 8,
  wifiPasswordMax: 63,
  inviteDays: 7,
  peoplePerCamera: 200,
  placementsPerCamera: 2000,
  editsPerPush: 500,
  rowsPerPage: 10_000,
  waitSeconds: 25,
  pushBytes: 2 * MEGABYTE,
  photoBytes: 5 * MEGABYTE,
};

// A row's `fieldVersions` holds, for each field that was ever edited, the
// version at which it last changed and the devices that chose its value.

/** Did someone else give one of these fields another value since the edit's base? */
export function conflicts(row, { fields, baseVersion }, { deviceId }) {
  return Object.entries(fields).some(([field, value]) => {
    const lastChange = row.fieldVersions?.[field];
    return (
      lastChange?.version > baseVersion &&
      row[field] !== value &&
      !lastChange.devices.includes(deviceId)
    );
  });
}

export function withFields(row, fields, { deviceId }) {
  const next = { ...row, fieldVersions: { ...row.fieldVersions } };
  for (const [field, value] of Object.entries(fields)) {
    if (value === undefined) continue;
    const lastChange = next.fieldVersions[field];
    if (row[field] !== value) {
      next[field] = value;
      next.version = row.version + 1;
      next.fieldVersions[field] = {
        version: next.version,
        devices: [deviceId],
      };
    } else if (lastChange) {
      const devices = [...new Set([...lastChange.devices, deviceId])];
      next.fieldVersions[field] = { ...lastChange, devices };
    }
  }
  return next;
}

export const firstVersion = (now) => ({
  createdAt: now,
  version: 1,
  fieldVersions: {},
});

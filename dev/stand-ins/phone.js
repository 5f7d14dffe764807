import { createStore } from "zustand/vanilla";

export const USUAL_CONDITIONS = {
  airplaneMode: false,
  bluetoothOn: true,
  joinedSsid: null,
  boundToWifi: false,
  permissions: { bluetooth: "granted", location: "granted", photos: "granted" },
  gps: { lat: 52.09412, lng: 5.83127, accuracyM: 12 },
  hasMap: true,
  freeBytes: 64e9,
  awake: false,
  settingsOpenedAt: null,
};

export const withChanges = (conditions, changes) => ({
  ...conditions,
  ...changes,
  permissions: { ...conditions.permissions, ...changes.permissions },
});

/** A camera's hotspot leads nowhere, so joining one is as good as flying. */
export const hasInternet = ({ airplaneMode, joinedSsid, boundToWifi }) =>
  !airplaneMode && !joinedSsid && !boundToWifi;

/** A simulated phone: its surroundings, and the conditions that stand-ins obey. */
export function createPhone({ id = "1", conditions = {}, ...addresses } = {}) {
  const store = createStore(() => withChanges(USUAL_CONDITIONS, conditions));
  return {
    ...addresses,
    id,
    store,
    set: (changes) => store.setState(withChanges(store.getState(), changes)),
  };
}

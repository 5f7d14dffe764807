import createBluetooth from "./bluetooth.js";
import createConnectivity from "./connectivity.js";
import createFetch from "./fetch.js";
import createKeepAwake from "./keepAwake.js";
import createWifi from "./wifi.js";

/** The stand-ins that run in both Node and a browser. */
export function commonStandIns(phone) {
  return {
    apiUrl: phone.apiUrl,
    bluetooth: createBluetooth(phone),
    connectivity: createConnectivity(phone),
    crypto: {
      randomUUID: () => crypto.randomUUID(),
      sha256: async (bytes) =>
        new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)),
    },
    device: { os: "android", name: `Phone ${phone.id}`, appVersion: "dev" },
    fetch: createFetch(phone),
    keepAwake: createKeepAwake(phone),
    systemSettings: {
      open: async () => phone.set({ settingsOpenedAt: Date.now() }),
    },
    wifi: createWifi(phone),
  };
}

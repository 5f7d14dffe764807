import { openAntenna } from "./antenna.js";

const CODE_BY_AIR_ERROR = {
  notFound: "didNotFindNetwork",
  wrongPassword: "authenticationErrorOccurred",
};

const wifiError = (code) => Object.assign(new Error(code), { code });

/**
 * react-native-wifi-reborn as it behaves on Android. The phone's `wifiJoin`
 * condition can be "declined" (the user says no) or "unconfirmed" (the join
 * works, yet rejects). `joinByHand` stands for the system's own WiFi settings.
 */
export default function createWifi(phone) {
  let antenna = null;

  const hasLocation = () =>
    phone.store.getState().permissions.location === "granted";

  function leave() {
    antenna?.close();
    antenna = null;
    if (phone.store.getState().joinedSsid) phone.set({ joinedSsid: null });
  }

  async function join({ ssid, password }) {
    leave();
    // The only news that this antenna can bring is a loss, and the app is not told.
    antenna = openAntenna(phone, leave);
    const { error } = await antenna.ask({ type: "joinWifi", ssid, password });
    if (error) {
      leave();
      throw wifiError(CODE_BY_AIR_ERROR[error] ?? "unableToConnect");
    }
    phone.set({ joinedSsid: ssid });
  }

  phone.store.subscribe(({ joinByHand, joinedSsid }, before) => {
    if (before.joinedSsid && !joinedSsid) leave();
    if (!joinByHand || before.joinByHand) return;
    phone.set({ joinByHand: null });
    join(joinByHand).catch(leave);
  });

  const manager = {
    async connectToProtectedWifiSSID(network) {
      const { wifiJoin } = phone.store.getState();
      if (!hasLocation()) throw wifiError("locationPermissionMissing");
      if (wifiJoin === "declined") throw wifiError("userDenied");

      await join(network);
      phone.set({ boundToWifi: true });
      if (wifiJoin === "unconfirmed") {
        throw wifiError("android10ImmediatelyDroppedConnection");
      }
    },

    // A binding outlasts its hotspot, and cuts the internet until it is undone.
    async forceWifiUsageWithOptions(useWifi) {
      phone.set({ boundToWifi: useWifi });
    },

    async disconnect() {
      leave();
      return true;
    },

    isRemoveWifiNetwork: async () => true,
  };

  return { manager, requestPermission: async () => hasLocation() };
}

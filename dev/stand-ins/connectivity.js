import { hasInternet } from "./phone.js";

/** NetInfo's listener: called at once, then on every change. */
export default function createConnectivity(phone) {
  const describe = (conditions) => ({
    isConnected: !conditions.airplaneMode,
    isInternetReachable: hasInternet(conditions),
  });

  return {
    addEventListener(listener) {
      listener(describe(phone.store.getState()));
      return phone.store.subscribe((now, before) => {
        if (hasInternet(now) !== hasInternet(before)) listener(describe(now));
      });
    },
  };
}

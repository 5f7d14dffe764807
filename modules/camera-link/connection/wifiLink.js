import { untilAborted } from "../../transport/index.js";
import { failure, isLinkFault } from "../failures.js";
import { controlOver } from "../osc/control.js";
import { shared } from "../promises.js";
import { awaitWifi } from "../wifi/cameraWifi.js";
import { createWifiChannel } from "../wifi/channel.js";
import { holdHotspot } from "../wifi/hotspotHold.js";
import { createProbe } from "../wifi/probe.js";
import { createReach } from "../wifi/reach.js";
import { createKeeper } from "./keeper.js";

/** Brings a camera's WiFi up on request, notices its loss, and puts it away again. */
export function createWifiLink(parts) {
  const { serial, fetch, phoneWifi, bluetooth, pass, greet, publish } = parts;
  const { getControl, getAddress } = parts;
  const probe = createProbe(fetch, serial);
  const reach = createReach({ phoneWifi, probe, publish, getControl });
  let releaseHotspot = null;

  /** A camera on this phone's own network answers without any Bluetooth. */
  async function findOnNetwork(signal) {
    const origin = getAddress();
    if (!origin) return null;
    const info = await probe.once(origin, signal);
    return info && { ...info, origin };
  }

  async function wake(signal) {
    await untilAborted(bluetooth.need(), signal);

    const control = getControl();
    const waking = await control.wakeWifi({ signal });
    if (waking.mode === "hotspot") {
      releaseHotspot = holdHotspot(control, waking);
    }
    const report = await awaitWifi(control, waking, signal);
    return { ...(await reach(report, signal)), origin: report.origin };
  }

  // One failed request proves little, so the camera is asked again before giving up.
  const verify = shared(async () => {
    const channel = keeper.channel();
    if (!channel) return;
    try {
      const info = await controlOver(channel).readInfo();
      if (info.serial !== serial) channel.close();
    } catch (error) {
      if (isLinkFault(error)) channel.close();
    }
  });

  const goDown = (wifiError) =>
    publish({ wifi: "off", hotspot: null, wifiError });

  const keeper = createKeeper({
    async open(signal) {
      publish({ wifi: "waking", wifiError: null });
      const found = (await findOnNetwork(signal)) ?? (await wake(signal));
      const channel = createWifiChannel({ ...found, fetch, onFault: verify });
      await greet(channel, signal);
      return channel;
    },

    onUp: () => publish({ wifi: "connected", hotspot: null }),
    onFailed: goDown,

    onLost() {
      goDown(failure("wifiLost"));
      bluetooth.recover();
    },

    async cleanUp(channel) {
      const lastChannel = bluetooth.channel() ?? channel;
      await releaseHotspot?.(
        lastChannel && controlOver(lastChannel, pass.current()),
      );
      releaseHotspot = null;
      channel?.close();
      await phoneWifi.leave();
    },
  });

  function drop() {
    const dropped = keeper.drop();
    goDown(null);
    return dropped;
  }

  return { ...keeper, drop, findOnNetwork };
}

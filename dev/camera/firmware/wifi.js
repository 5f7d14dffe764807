import { randomBytes } from "node:crypto";

/** The one local network within reach of every simulated camera. */
export const LOCAL_NETWORK = {
  ssid: "Garden WiFi",
  password: "hedgehog-highway",
};

const TIME_TO_JOIN_MS = 60_000;

const newHotspotPassword = () => randomBytes(8).toString("hex");

export const newWifiMemory = () => ({
  network: null,
  hotspotPassword: newHotspotPassword(),
});

function joinError({ ssid, password }) {
  if (ssid !== LOCAL_NETWORK.ssid) return "networkNotFound";
  return password === LOCAL_NETWORK.password ? null : "wrongPassword";
}

/** The WiFi radio: a hotspot that phones must hold open, or a joined network. */
export function createWifi(memory, { label, tuning, timers, events }) {
  let phase = "off";
  let readyAtMs = 0;
  let cancelTimer = () => {};
  const heldUntilByDevice = new Map();

  const isHotspotOn = () => !memory.network && phase !== "off";

  function schedule(ms, task) {
    cancelTimer();
    if (ms > 0) cancelTimer = timers.after(ms, task);
    else task();
  }

  function stop() {
    cancelTimer();
    heldUntilByDevice.clear();
    phase = "off";
    events.emit("wifiDown");
  }

  function closeAfterLastHold() {
    schedule(Math.max(...heldUntilByDevice.values()) - Date.now(), stop);
  }

  function finishStarting() {
    phase = memory.network && joinError(memory.network) ? "failed" : "ready";
    if (isHotspotOn()) closeAfterLastHold();
  }

  function start(delayMs) {
    phase = "starting";
    readyAtMs = Date.now() + delayMs;
    schedule(delayMs, finishStarting);
  }

  function hold(device, untilMs) {
    const heldUntilMs = heldUntilByDevice.get(device) ?? 0;
    heldUntilByDevice.set(device, Math.max(heldUntilMs, untilMs));
    if (phase === "ready") closeAfterLastHold();
  }

  function joinSavedNetwork(delayMs = tuning.networkJoinMs) {
    if (memory.network && ["off", "failed"].includes(phase)) start(delayMs);
  }

  function wakeHotspot(device) {
    const isOff = phase === "off";
    const usableAtMs = isOff ? Date.now() + tuning.hotspotStartMs : readyAtMs;
    hold(device, Math.max(usableAtMs, Date.now()) + TIME_TO_JOIN_MS);
    if (isOff) start(tuning.hotspotStartMs);
  }

  return {
    stop,
    joinSavedNetwork,
    wake(device) {
      if (memory.network) joinSavedNetwork();
      else wakeHotspot(device);
    },
    keepAlive(device) {
      if (!isHotspotOn()) return;
      hold(device, Date.now() + tuning.keepAliveSeconds * 1000);
    },
    release(device) {
      if (!isHotspotOn()) return;
      heldUntilByDevice.delete(device);
      if (heldUntilByDevice.size === 0) stop();
      else if (phase === "ready") closeAfterLastHold();
    },
    /** Joins `{ssid, password}`, or with null goes back to being a hotspot. */
    setNetwork(network, delayMs) {
      stop();
      memory.network = network;
      joinSavedNetwork(delayMs);
    },
    changeHotspotPassword() {
      memory.hotspotPassword = newHotspotPassword();
    },
    report: () => ({
      mode: memory.network ? "network" : "hotspot",
      phase,
      ssid: memory.network?.ssid ?? label.name,
      password: memory.network ? null : memory.hotspotPassword,
      origin: phase === "ready" ? label.origin : null,
      error: phase === "failed" ? joinError(memory.network) : null,
      keepAliveSeconds: tuning.keepAliveSeconds,
    }),
  };
}

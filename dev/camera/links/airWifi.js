const HARMLESS_FAULTS = ["none", "late", "run"];

/** One phone's WiFi radio, which can join one camera's hotspot. */
export function createPhoneWifi(nearby, tell) {
  let joined = null;

  function leaveWifi() {
    joined?.guests.delete(tell);
    joined?.device.events.off("wifiDown", loseWifi);
    joined = null;
  }

  function loseWifi() {
    const ssid = joined.device.label.name;
    leaveWifi();
    tell({ type: "wifiLost", ssid });
  }

  async function joinWifi({ ssid, password }, reply) {
    const radio = nearby().find(({ device }) => device.label.name === ssid);
    if (!radio) return reply({ error: "notFound" });
    const { kind, delayMs } = radio.faults.atRadioStep("wifi", "join");
    await radio.device.timers.wait(delayMs);
    if (kind === "silence") return;

    const hotspot = radio.device.wifi.report();
    const isOpen = hotspot.mode === "hotspot" && hotspot.phase === "ready";
    if (!isOpen || !HARMLESS_FAULTS.includes(kind)) {
      return reply({ error: "notFound" });
    }
    if (password !== hotspot.password) return reply({ error: "wrongPassword" });

    leaveWifi();
    joined = radio;
    joined.guests.add(tell);
    joined.device.events.on("wifiDown", loseWifi);
    reply({});
  }

  return {
    handlers: { joinWifi, leaveWifi },
    isJoined: () => joined !== null,
    switchOff: leaveWifi,
  };
}

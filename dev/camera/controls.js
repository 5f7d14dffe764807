import { FACTORY_SETTINGS } from "./firmware/options.js";

/** What can happen to a camera other than over its links. */
export function createControls({ device, http, random, toCard }) {
  const { capture, claim, clock, events, memory, options, slot, timers, wifi } =
    device;

  function endRecording() {
    if (capture.isRecording()) capture.stopRecording();
  }

  function dropLinks(link) {
    if (link !== "wifi") events.emit("bluetoothDown");
    if (link !== "bluetooth") http.dropAll();
  }

  function halt() {
    endRecording();
    dropLinks();
    wifi.stop();
    timers.cancelAll();
  }

  function setPower(powered) {
    memory.powered = powered;
    if (powered) wifi.joinSavedNetwork();
    else halt();
  }

  function ejectCard() {
    endRecording();
    const { card } = slot;
    slot.card = null;
    return card;
  }

  return {
    halt,
    setPower,
    dropLinks,
    ejectCard,
    closeHotspot: wifi.stop,
    changeSettings: options.change,
    resetClock: () => clock.set({ ms: 0, utcOffsetMinutes: 0 }),
    setClockOffset: (ms) => clock.set({ ms: Date.now() + ms }),
    tune: (changes) => Object.assign(device.tuning, changes),
    setBattery(percent) {
      memory.batteryPct = percent;
    },
    freezeStream(isFrozen) {
      http.stream.isFrozen = isFrozen;
    },
    pressReset() {
      halt();
      claim.clear();
      options.change(FACTORY_SETTINGS);
    },
    insertCard(cardOrSpec) {
      ejectCard();
      slot.card = toCard(cardOrSpec);
      return slot.card;
    },
    animalWalksBy({ type = "image", ...details } = {}) {
      if (!memory.powered) throw new Error("The camera is switched off.");
      if (!capture.isArmed())
        throw new Error("The camera is outside its schedule.");
      const seconds =
        type === "video" ? memory.settings.values.videoSeconds : undefined;
      return capture.shoot({ type, seconds, visit: random.seed(), ...details });
    },
  };
}

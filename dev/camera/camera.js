import { randomInt } from "node:crypto";
import { Card } from "./card/card.js";
import { createControls } from "./controls.js";
import { createDevice, newMemory } from "./firmware/device.js";
import { newLabel } from "./label.js";
import { createHttp } from "./links/http.js";
import { createInProcessFetch } from "./links/inProcessFetch.js";
import { createRadio } from "./links/radio.js";
import { temperatureAt } from "./pictures/weather.js";
import { PROFILES, USUAL_TUNING } from "./profiles.js";
import { createRandom } from "./random.js";
import { createShortcuts } from "./shortcuts.js";

function describe({ device, faults }, http) {
  const { label, memory, slot, clock, capture, claim, wifi, tuning } = device;
  return {
    ...label,
    habitat: device.habitat,
    powered: memory.powered,
    batteryPct: memory.batteryPct,
    temperatureC: temperatureAt(clock.now(), clock.utcOffsetMinutes()),
    claimed: memory.claim.secret !== null,
    claimNumber: memory.claim.claimNumber,
    revocationCount: claim.revocationCount(),
    recording: capture.isRecording(),
    settings: memory.settings.values,
    settingsVersion: memory.settings.version,
    clockOffsetMs: clock.offsetMs(),
    utcOffsetMinutes: clock.utcOffsetMinutes(),
    wifi: wifi.report(),
    card: slot.card && {
      storageId: slot.card.storageId,
      fileCount: slot.card.files.length,
      usedBytes: slot.card.usedBytes(),
      totalBytes: slot.card.totalBytes,
    },
    tuning,
    faults: faults.list(),
    streams: http.stream.watchers.size,
    peakConnections: http.peakConnections(),
  };
}

/** The options that would make this camera again, as it is after a power cut. */
const snapshot = ({ label, memory, slot }, options) => ({
  ...options,
  serial: label.serial,
  code: label.code,
  port: Number(new URL(label.origin).port),
  card: slot.card?.snapshot() ?? null,
  memory,
});

function announcingChanges(actions, events) {
  const announce =
    (action) =>
    (...values) => {
      const result = action(...values);
      events.emit("change");
      return result;
    };
  return Object.fromEntries(
    Object.entries(actions).map(([name, action]) => [name, announce(action)]),
  );
}

/** A simulated camera without sockets. README.md, beside this file, lists its options and controls. */
export function createCamera(options = {}) {
  const {
    seed = randomInt(2 ** 31),
    profile = "quick",
    habitat = "woodland",
  } = options;
  const random = createRandom(seed);
  const label = newLabel(options);

  function toCard(card = {}) {
    if (card === null || card instanceof Card) return card;
    return new Card({ habitat, seed: random.seed(), ...card });
  }

  const device = createDevice({
    label,
    habitat,
    memory: options.memory ?? newMemory(options),
    tuning: {
      ...USUAL_TUNING,
      ...PROFILES[profile](random),
      ...options.tuning,
    },
    card: toCard(options.card),
  });
  const radio = createRadio(device, { random, area: options.area });
  const http = createHttp(radio);
  const { log, add: addFault, clear: clearFaults } = radio.faults;
  const { halt, ...controls } = announcingChanges(
    {
      ...createControls({ device, http, random, toCard }),
      ...createShortcuts(device),
    },
    device.events,
  );
  controls.setPower(device.memory.powered);

  return {
    ...label,
    ...controls,
    get origin() {
      return label.origin;
    },
    get card() {
      return device.slot.card;
    },
    radio,
    serve: http.serve,
    fetch: createInProcessFetch(http.serve),
    log,
    count: (name) => log.filter((request) => request.name === name).length,
    addFault,
    clearFaults,
    describe: () => describe(radio, http),
    snapshot: () => snapshot(device, { ...options, seed }),
    onChange: (listener) => device.events.on("change", listener),
    close: halt,
  };
}

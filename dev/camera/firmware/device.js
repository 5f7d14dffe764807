import { EventEmitter } from "node:events";
import { LRUCache } from "lru-cache";
import { MODELS } from "../models.js";
import { createTimers } from "../timers.js";
import { createCapture } from "./capture.js";
import { createClaim, newClaimMemory } from "./claim.js";
import { createClock, newClockMemory } from "./clock.js";
import { createOptions, newSettingsMemory } from "./options.js";
import { createCodeCheck, newLockoutMemory } from "./pairingCode.js";
import { createSlot } from "./slot.js";
import { createWifi, newWifiMemory } from "./wifi.js";

const PLAYBACK_TICKETS = { max: 256, ttl: 60 * 60_000 };

/** Everything that a camera remembers through a power cut, as plain data. */
export const newMemory = ({ batteryPct = 86, clockOffsetMs = 0 }) => ({
  powered: true,
  batteryPct,
  clock: newClockMemory(clockOffsetMs),
  lockout: newLockoutMemory(),
  claim: newClaimMemory(),
  wifi: newWifiMemory(),
  settings: newSettingsMemory(),
});

/** The parts of one camera. They know nothing of sockets. */
export function createDevice({ label, memory, tuning, card, habitat }) {
  const events = new EventEmitter().setMaxListeners(Infinity);
  const timers = createTimers();
  const clock = createClock(memory.clock, tuning);
  const wifi = createWifi(memory.wifi, { label, tuning, timers, events });
  const slot = createSlot(card, label);

  return {
    label,
    memory,
    tuning,
    habitat,
    events,
    timers,
    clock,
    wifi,
    slot,
    checkCode: createCodeCheck(memory.lockout, label.code),
    claim: createClaim(memory.claim, { label, wifi }),
    options: createOptions(memory.settings, {
      model: MODELS[label.model],
      clock,
    }),
    capture: createCapture({
      slot,
      clock,
      timers,
      habitat,
      settings: memory.settings,
    }),
    tickets: new LRUCache(PLAYBACK_TICKETS),
  };
}

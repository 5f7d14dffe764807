import { failure } from "../failures.js";
import { createClient } from "./client.js";
import { connectAndGreet } from "./connect.js";
import { explain } from "./errors.js";
import { createScanner } from "./scanner.js";

// iOS can change a camera's address, so one is trusted only while it is fresh.
const SIGHTING_LIFE_MS = 30_000;

const inPlainWords =
  (operation) =>
  (...args) =>
    operation(...args).catch((error) => Promise.reject(explain(error)));

/** The phone's Bluetooth, in terms of cameras. */
export function createRadio(platform, timeStep) {
  const client = createClient(platform.bluetooth, timeStep);
  const runScan = createScanner(platform.device.os);
  const lastSeen = new Map();

  const remember = (sighting) =>
    lastSeen.set(sighting.serial, { sighting, at: Date.now() });

  async function scan({ signal, onStart, onSighting }) {
    const manager = await client.ready(signal);
    await runScan(manager, {
      signal,
      onStart,
      onSighting(sighting, stop) {
        remember(sighting);
        onSighting(sighting, stop);
      },
    });
  }

  function recall(serial) {
    const seen = lastSeen.get(serial);
    const isFresh = seen && Date.now() - seen.at < SIGHTING_LIFE_MS;
    return isFresh ? seen.sighting : null;
  }

  async function find(serial, signal) {
    if (!recall(serial)) {
      await scan({
        signal,
        onSighting: (sighting, stop) => sighting.serial === serial && stop(),
      });
    }
    const sighting = recall(serial);
    if (!sighting) throw failure("cameraNotFound");
    return sighting;
  }

  async function connect(sighting, { signal, limitMs, greet }) {
    const manager = await client.ready(signal);
    return timeStep(limitMs, signal, (stepSignal) =>
      connectAndGreet(manager, sighting.address, { signal: stepSignal, greet }),
    );
  }

  function reset() {
    lastSeen.clear();
    return client.reset();
  }

  return {
    scan: inPlainWords(scan),
    find: inPlainWords(find),
    connect: inPlainWords(connect),
    untilPoweredOn: client.untilPoweredOn,
    remember,
    reset,
  };
}

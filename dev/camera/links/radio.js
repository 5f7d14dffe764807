import { createOsc } from "../firmware/osc.js";
import { createRandom } from "../random.js";
import { createFaults } from "./faults.js";

/** What both links need of a camera. `guests` are the phones on its hotspot. */
export function createRadio(device, { random, area }) {
  // A source of its own, so that a longer scan does not change how connecting goes.
  const connectLuck = createRandom(random.seed());
  let missedLastConnect = false;

  function missesConnect() {
    missedLastConnect =
      !missedLastConnect &&
      connectLuck.chance(device.tuning.firstConnectFailure);
    return missedLastConnect;
  }

  return {
    device,
    random,
    area,
    missesConnect,
    rssi: random.integer(-78, -46),
    faults: createFaults(),
    answer: createOsc(device),
    guests: new Set(),
  };
}

import { isLinkFault } from "../../camera-link/index.js";
import { backoffDelay, sleep } from "../../transport/index.js";

const MAX_TRIES = 4;
const RETRY_BACKOFF = { baseMs: 400 };
const PASSING_FAULTS = new Set(["damaged", "unreadable", "serviceUnavailable"]);

const mayPass = (error) => isLinkFault(error) || PASSING_FAULTS.has(error.code);

/** Repeats `work` after a passing fault. Calling `advanced` gives it all its tries back. */
export async function persevere(work, signal) {
  let failures = 0;
  const advanced = () => {
    failures = 0;
  };

  for (;;) {
    try {
      return await work(advanced);
    } catch (error) {
      failures += 1;
      if (failures === MAX_TRIES || !mayPass(error)) throw error;
    }
    await sleep(backoffDelay(failures - 1, RETRY_BACKOFF), signal);
  }
}

import { failure } from "../failures.js";
import { controlOver } from "../osc/control.js";
import { tryFor } from "../promises.js";

const STEP_LIMIT_MS = 10_000;
const UNCLAIM_TIMEOUT_MS = 8000;

/**
 * Timed steps with a camera that is being paired. If the link drops while the
 * user is typing, the next step quietly opens it again.
 */
export function createConversation({ radio, timeStep, signal }, sighting) {
  let channel = null;

  async function greet(opened, stepSignal) {
    const info = await controlOver(opened).readInfo({ signal: stepSignal });
    if (info.serial !== sighting.serial) throw failure("garbled");
    return info;
  }

  /** Resolves with the camera's info. */
  async function open() {
    const options = { signal, greet, limitMs: STEP_LIMIT_MS };
    const connection = await radio.connect(sighting, options);
    channel = connection.channel;
    return connection.greeting;
  }

  async function step(pass, ask) {
    if (!channel.isOpen()) await open();
    return timeStep(STEP_LIMIT_MS, signal, (stepSignal) =>
      ask(controlOver(channel, pass), { signal: stepSignal }),
    );
  }

  /**
   * Resolves with true if the claim was cleared. Runs after `signal` has aborted, so it
   * needs an open channel. Without `pass`, it repeats the idempotent claim to get one.
   */
  const tryToUnclaim = (pass, claimParameters) =>
    tryFor(UNCLAIM_TIMEOUT_MS, async (deadline) => {
      const options = { signal: deadline.signal };
      const ownerPass =
        pass ??
        (await controlOver(channel).claim(claimParameters, options)).pass;
      await controlOver(channel, ownerPass).unclaim(options);
      return true;
    });

  function close() {
    if (channel?.isOpen()) radio.remember(sighting);
    channel?.close();
  }

  return { open, step, tryToUnclaim, close };
}

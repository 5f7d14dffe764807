import { failure } from "../failures.js";
import { controlOver } from "../osc/control.js";
import { tryFor } from "../promises.js";

const STEP_LIMIT_MS = 10_000;
const UNCLAIM_LIMIT_MS = 3000;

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

  /** Works after the attempt has ended, but only over a link that is still open. */
  const tryToUnclaim = (pass) =>
    tryFor(UNCLAIM_LIMIT_MS, (deadline) =>
      controlOver(channel, pass).unclaim({ signal: deadline.signal }),
    );

  function close() {
    if (channel?.isOpen()) radio.remember(sighting);
    channel?.close();
  }

  return { open, step, tryToUnclaim, close };
}

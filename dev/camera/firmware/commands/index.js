import { captureCommands } from "./capture.js";
import { fileCommands } from "./files.js";
import { optionCommands } from "./options.js";
import { pairingCommands } from "./pairing.js";
import { wifiCommands } from "./wifi.js";

/**
 * Each command has the least `role` that may send it, the only `link` that
 * carries it (else both do), its `parameters`, and `run(device, parameters, caller)`.
 */
export const COMMANDS = new Map(
  Object.entries({
    ...pairingCommands,
    ...wifiCommands,
    ...captureCommands,
    ...optionCommands,
    ...fileCommands,
  }),
);

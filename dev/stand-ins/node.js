import { commonStandIns } from "./common.js";
import createSecrets from "./secrets.js";
import createStorage from "./storage.js";

/** A platform for the modules alone, in tests and benchmarks. */
export function nodeStandIns(phone) {
  return {
    ...commonStandIns(phone),
    secrets: createSecrets(),
    storage: createStorage(),
  };
}

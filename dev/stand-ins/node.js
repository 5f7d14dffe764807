import { commonStandIns } from "./common.js";
import createMemoryDisk from "./disks/memoryDisk.js";
import createFiles from "./files.js";
import createSecrets from "./secrets.js";
import createStorage from "./storage.js";

/** A platform for the modules alone, in tests and benchmarks. */
export function nodeStandIns(phone) {
  return {
    ...commonStandIns(phone),
    files: createFiles(phone, createMemoryDisk()),
    secrets: createSecrets(),
    storage: createStorage(),
  };
}

// A restored backup brings back sessions that were ended after it was taken.
import { runOnStore } from "./run.js";

await runOnStore(
  async (store) => `Sessions ended: ${await store.endAllSessions()}.`,
);

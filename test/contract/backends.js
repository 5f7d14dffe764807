import { after, before, describe } from "node:test";
import { startMemoryBackend } from "../memory-backend/index.js";
import { startTestServer } from "../support/server.js";

const BACKENDS = {
  "in memory": startMemoryBackend,
  "on PostgreSQL": startTestServer,
};

/** Runs the same tests against both backends. Tests make their own users, so they run side by side. */
export function onEachBackend(topic, defineTests, options) {
  for (const [where, start] of Object.entries(BACKENDS)) {
    describe(`${topic}, ${where}`, { concurrency: true }, () => {
      const backend = {};
      before(async () => Object.assign(backend, await start(options)));
      after(() => backend.close());
      defineTests(backend);
    });
  }
}

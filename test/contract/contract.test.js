// One suite for both backends. Each test makes its own users, so they run side by side.
import { after, before, describe } from "node:test";
import { startMemoryBackend } from "../memory-backend/index.js";
import { startTestServer } from "../support/server.js";
import access from "./access.js";
import accounts from "./accounts.js";
import claims from "./claims.js";
import conflicts from "./conflicts.js";
import feed from "./feed.js";
import passes from "./passes.js";
import photos from "./photos.js";
import sharing from "./sharing.js";

const BACKENDS = {
  "the in-memory backend": startMemoryBackend,
  "the real server": startTestServer,
};
const TOPICS = {
  accounts,
  feed,
  conflicts,
  claims,
  passes,
  sharing,
  photos,
  access,
};

for (const [name, start] of Object.entries(BACKENDS)) {
  describe(name, { concurrency: true }, () => {
    const backend = {};
    before(async () => Object.assign(backend, await start()));
    after(() => backend.close());

    for (const [topic, defineTests] of Object.entries(TOPICS)) {
      describe(topic, () => defineTests(backend));
    }
  });
}

// What only the real server can show. The topics share it, and each test makes its own users.
import { after, before, describe } from "node:test";
import { startTestServer } from "../support/server.js";
import races from "./races.js";
import rateLimits from "./rateLimits.js";
import requests from "./requests.js";
import storage from "./storage.js";

const TOPICS = { requests, rateLimits, storage, races };

describe("the server on PostgreSQL", { concurrency: true }, () => {
  const server = {};
  before(async () => Object.assign(server, await startTestServer()));
  after(() => server.close());

  for (const [topic, defineTests] of Object.entries(TOPICS)) {
    describe(topic, { concurrency: false }, () => defineTests(server));
  }
});

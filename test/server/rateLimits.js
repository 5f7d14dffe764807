import assert from "node:assert/strict";
import { after, before, it } from "node:test";
import {
  expectSuccess,
  newEmail,
  requestCode,
  send,
  signUp,
} from "../support/accounts.js";
import { expectError } from "../support/scenes.js";
import { startBeside } from "../support/server.js";

const STRANGER = "192.0.2.1";
const OWNER = "192.0.2.2";

const times = (count, value) => Array(count).fill(value);

/** Makes a request over and over, and resolves to each status. */
async function statusesOf(count, request) {
  const statuses = [];
  for (let turn = 0; turn < count; turn++) {
    statuses.push((await request(turn)).status);
  }
  return statuses;
}

export default function rateLimits(server) {
  const strictServers = [];
  before(async () => {
    const env = { RATE_LIMIT_FACTOR: "1", TRUSTED_PROXIES: "1" };
    strictServers.push(await startBeside(server, env));
    strictServers.push(await startBeside(server, env));
  });
  after(() => Promise.all(strictServers.map(({ close }) => close())));

  /** The two servers take turns, so every limit is shown to be shared. */
  const postFrom = (forwardedFor, path, body, token) =>
    send(strictServers.reverse()[0], "POST", path, {
      body,
      token,
      headers: { "X-Forwarded-For": forwardedFor },
    });
  const askForCode = (caller, email) =>
    postFrom(caller, "/auth/code/request", { email });

  it("stops a stranger's password guesses, and still lets the owner in", async () => {
    const { email, password } = await signUp(server);
    const guess = () =>
      postFrom(STRANGER, "/auth/signin", { email, password: "guess" });
    assert.deepEqual(await statusesOf(10, guess), times(10, 401));

    const refusal = await guess();
    await expectError(refusal, 429, "tooManyRequests");
    assert.ok(Number(refusal.headers.get("Retry-After")) > 0);
    await expectSuccess(postFrom(OWNER, "/auth/signin", { email, password }));
    await expectSuccess(askForCode(STRANGER, email));
  });

  it("lets a team sign in to one account from one office", async () => {
    const { email, password } = await signUp(server);
    const signIn = () => postFrom(OWNER, "/auth/signin", { email, password });
    assert.deepEqual(await statusesOf(11, signIn), times(11, 200));
  });

  it("leaves the owner codes after a stranger has asked for many", async () => {
    const email = newEmail();
    assert.deepEqual(await statusesOf(6, () => askForCode(STRANGER, email)), [
      ...times(5, 204),
      429,
    ]);
    await expectSuccess(askForCode(OWNER, email));
  });

  it("caps the codes to one address, however many callers ask", async () => {
    const email = newEmail();
    const replies = await Promise.all(
      times(31).map((_, host) => askForCode(`198.51.100.${host}`, email)),
    );
    assert.equal(replies.filter(({ status }) => status === 204).length, 30);
  });

  it("lets a squatter spoil only two of the codes that would evict them", async () => {
    const { email, token } = await signUp(server);
    const guess = (turn) => {
      const path = turn % 2 ? "/account/prove" : "/auth/code/verify";
      return postFrom(STRANGER, path, { email, code: "000000" }, token);
    };
    assert.deepEqual(await statusesOf(10, guess), times(10, 422));

    const code = await requestCode(server, email);
    assert.deepEqual(await statusesOf(6, guess), times(6, 429));
    await expectSuccess(postFrom(OWNER, "/auth/code/verify", { email, code }));
  });

  const SAME_CALLER = {
    "what stands before the trusted proxy's word": [
      (turn) => `198.51.100.${turn}, ${STRANGER}`,
      OWNER,
    ],
    "the addresses of one IPv6 network": [
      (turn) => `2001:db8:0:${turn}::${turn}`,
      "2001:db8:0:100::1",
    ],
    "an IPv4 address in either spelling": [
      (turn) => (turn % 2 ? STRANGER : `::ffff:${STRANGER}`),
      `::ffff:${OWNER}`,
    ],
  };
  for (const [what, [disguise, neighbour]] of Object.entries(SAME_CALLER)) {
    it(`sees one caller in ${what}`, async () => {
      const body = { email: newEmail(), code: "000000" };
      const guessFrom = (caller) => postFrom(caller, "/auth/code/verify", body);
      const statuses = await statusesOf(11, (turn) =>
        guessFrom(disguise(turn)),
      );
      assert.equal(statuses.at(-1), 429);
      assert.equal((await guessFrom(neighbour)).status, 422);
    });
  }
}

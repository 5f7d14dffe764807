import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { after, before, test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import {
  clientFor,
  expectSuccess,
  requestCode,
  signUp,
} from "../support/accounts.js";
import { newPlacement, newSite } from "../support/edits.js";
import { expectError, holdingsOf, ownerWithCamera } from "../support/scenes.js";
import { startTwoProcesses } from "../support/server.js";

let cluster, first, second;
const logged = [];

before(async () => {
  cluster = await startTwoProcesses();
  [first, second] = cluster.processes;
  first.lines.on("line", (line) => logged.push(line));
});
after(() => cluster.close());

function run(script, args, overrides) {
  const path = fileURLToPath(
    new URL(`../../server/${script}`, import.meta.url),
  );
  return promisify(execFile)(process.execPath, [path, ...args], {
    env: { ...cluster.env, ...overrides },
  });
}

async function startWaiting(client) {
  const { cursor } = await expectSuccess(client.request("GET", "/sync"));
  const reply = expectSuccess(
    client.request("GET", `/sync?since=${cursor}&wait=25`),
  );
  await client.pull();
  return { reply };
}

test("a change through one process wakes a pull that waits on another", async () => {
  const client = await signUp(first);
  const { reply } = await startWaiting(client);
  await clientFor(second, client).push(newSite({ name: "Fen" }));
  assert.equal((await reply).changes.site[0].name, "Fen");
});

test("it refuses to start outside the EEA, in one line", async () => {
  await assert.rejects(run("main.js", [], { DATA_REGION: "US" }), {
    code: 1,
    stderr: /^DATA_REGION must .*EEA.*\n$/,
  });
});

test("the operator can release a sold camera's serial, and end all sessions", async () => {
  const { owner, pairing } = await ownerWithCamera(first);
  const { serial } = pairing.fields;
  await owner.pull();
  await run("commands/releaseSerial.js", [serial.toLowerCase()]);
  assert.deepEqual(await holdingsOf(owner), { site: 1 });
  const { state, release } = await expectSuccess(
    owner.request("GET", `/serials/${serial}?claimNumber=1`),
  );
  assert.deepEqual([state, typeof release], ["free", "string"]);

  await run("commands/endSessions.js", []);
  await expectError(owner.request("GET", "/sync"), 401, "signedOut");
});

test("it stops gracefully, having logged no token, code, address or position", async () => {
  const { owner, pairing, cameraId } = await ownerWithCamera(first);
  const code = await requestCode(first, owner.email);
  await expectSuccess(owner.request("POST", "/account/prove", { code }));
  await expectSuccess(
    owner.request("GET", `/serials/${pairing.fields.serial}`),
  );

  const { reply } = await startWaiting(owner);
  assert.equal(await first.stop(), 0);
  assert.deepEqual((await reply).changes, {});

  const log = logged.join("\n");
  const { lat } = newPlacement(cameraId).fields;
  const { serial, claimSecret } = pairing.fields;
  assert.match(log, /"route":"\/serials\/:serial"/);
  assert.doesNotMatch(log, new RegExp(`\\b${code}\\b`));
  for (const secret of [
    owner.token,
    owner.password,
    owner.email,
    serial,
    claimSecret,
    lat,
  ]) {
    assert.ok(!log.includes(secret), `${secret} was logged`);
  }
});

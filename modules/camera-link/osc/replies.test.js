import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createCamera } from "../../../dev/camera/index.js";
import { edit } from "../../../test/support/edits.js";
import { parseEdit } from "../../rules/index.js";
import { Failure } from "../../transport/index.js";
import { toRecordStatus } from "../records.js";
import { commandReply, infoReply, readReply, stateReply } from "./replies.js";
import { toStatus } from "./status.js";

const SEEDED = { seed: 20, numRuns: 2000 };

async function realState() {
  const camera = createCamera();
  const headers = { Authorization: `Bearer ${camera.claim().pass}` };
  camera.joinNetwork();
  const url = `${camera.origin}/osc/state`;
  const response = await camera.fetch(url, { method: "POST", headers });
  return (await response.json()).state;
}

/** What `read` returns, or null if it fails in words that a screen can show. */
function readOrRefuse(read) {
  try {
    return read();
  } catch (error) {
    assert.ok(error instanceof Failure, error);
    assert.match(error.message, /\S/);
    return null;
  }
}

test("any reply is either read or refused with a message", () => {
  const code = fc.oneof(fc.string(), fc.constantFrom("constructor", "_noCard"));
  const error = fc.record({ code, message: fc.jsonValue() });
  const reply = fc.record({
    status: fc.constantFrom(200, 400, 503),
    body: fc.oneof(
      fc.jsonValue(),
      fc.record({ state: fc.constant("error"), error }),
    ),
  });
  const schemas = fc.constantFrom(commandReply, infoReply, stateReply);

  const property = fc.property(schemas, reply, (schema, heard) => {
    const result = readOrRefuse(() => readReply(schema, heard));
    if (heard.status !== 200) assert.equal(result, null);
  });
  fc.assert(property, SEEDED);
});

test("a state with any field spoiled is refused, or else fit to sync", async () => {
  const state = await realState();
  const fields = fc.constantFrom(...Object.keys(state));
  const values = fc.oneof(fc.jsonValue(), fc.maxSafeInteger());
  let accepted = 0;

  const property = fc.property(fields, values, (field, value) => {
    const body = { state: { ...state, [field]: value } };
    const status = readOrRefuse(() =>
      toStatus(readReply(stateReply, { status: 200, body }).state, Date.now()),
    );
    if (!status) return;

    accepted += 1;
    const report = edit("camera.report", crypto.randomUUID(), {
      status: toRecordStatus(status),
    });
    assert.equal(parseEdit(report).refusal, undefined);
  });
  fc.assert(property, SEEDED);
  assert.ok(accepted > 0);
});

test("a camera that names no connection limit gets one connection", () => {
  const body = { model: "Wren", serialNumber: "GL1", firmwareVersion: "1" };
  assert.equal(readReply(infoReply, { status: 200, body }).maxConnections, 1);
});

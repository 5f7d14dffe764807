import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";
import { Failure, request, requestJson } from "./index.js";

async function serve(t, handler) {
  const server = createServer(handler).listen(0, "127.0.0.1");
  await once(server, "listening");
  t.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

test("JSON goes out and comes back, whatever the status", async (t) => {
  const url = await serve(t, (incoming, reply) =>
    incoming.pipe(reply.writeHead(409)),
  );

  const { status, ok, body } = await requestJson(fetch, url, {
    json: { name: "Écureuil" },
  });

  assert.deepEqual([status, ok, body], [409, false, { name: "Écureuil" }]);
});

test("the deadline covers a body that never ends", async (t) => {
  const url = await serve(t, (incoming, reply) => reply.write("{"));

  await assert.rejects(requestJson(fetch, url, { timeoutMs: 200 }), {
    code: "timeout",
  });
});

test("half a body and a dropped connection are network failures", async (t) => {
  const halved = await serve(t, (incoming, reply) => reply.end('{"na'));
  const dropped = await serve(t, (incoming) => incoming.destroy());

  await assert.rejects(requestJson(fetch, halved), { code: "network" });
  await assert.rejects(requestJson(fetch, dropped), { code: "network" });
});

test("a consumer's failure passes through and stops the transfer", async (t) => {
  let closed;
  const url = await serve(t, (incoming, reply) => {
    closed = once(reply, "close");
    reply.write("endless");
  });

  const refuse = () => Promise.reject(new Failure("tooBig", "Too big."));

  await assert.rejects(request(fetch, url, {}, refuse), { code: "tooBig" });
  await closed;
});

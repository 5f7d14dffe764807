import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createReassembler, toPackets } from "./framing.js";

const SEEDED = { seed: 20, numRuns: 500 };

const messages = fc.array(fc.jsonValue({ stringUnit: "grapheme" }));
const packetSizes = fc.oneof(
  fc.constant(20),
  fc.integer({ min: 20, max: 512 }),
);

test("any messages survive any packet size, split characters included", () => {
  const property = fc.property(messages, packetSizes, (sent, size) => {
    const packets = sent.flatMap((message) => toPackets(message, size));
    const received = packets
      .map(createReassembler().push)
      .filter((message) => message !== undefined);

    assert.ok(packets.every((packet) => packet.length <= size));
    assert.equal(JSON.stringify(received), JSON.stringify(sent));
  });
  fc.assert(property, SEEDED);
});

test("nonsense only ever fails as garbled", () => {
  const noise = fc.uint8Array({ maxLength: 16 });
  const withPlausibleLength = fc
    .tuple(fc.nat(40), noise)
    .map(([length, rest]) => Uint8Array.of(0, 0, 0, length, ...rest));

  const packets = fc.array(fc.oneof(noise, withPlausibleLength));
  const property = fc.property(packets, (heard) => {
    try {
      heard.forEach(createReassembler().push);
    } catch (error) {
      assert.equal(error.code, "garbled");
    }
  });
  fc.assert(property, SEEDED);
});

test("a message past the size limit is refused at its first packet", () => {
  const [first] = toPackets("x".repeat(262_144), 20);
  assert.throws(() => createReassembler().push(first), { code: "garbled" });
});

test("a lost packet is noticed", () => {
  const [first, , ...rest] = toPackets({ id: 1, body: "x".repeat(70) }, 20);
  const heard = [first, ...rest, ...toPackets({ id: 2, status: 200 }, 20)];

  assert.throws(() => heard.forEach(createReassembler().push), {
    code: "garbled",
  });
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { runInNewContext } from "node:vm";
import fc from "fast-check";
import { FRAME_READER_SCRIPT } from "./frameReaderScript.js";

const createFrameReader = runInNewContext(
  `${FRAME_READER_SCRIPT.replace(/<\/?script>/g, "")}; createFrameReader`,
);

const encode = ({ timestamp, jpeg }) =>
  `--frame\r\nContent-Type: image/jpeg\r\nContent-Length: ${jpeg.length}\r\nX-Timestamp: ${timestamp}\r\n\r\n${jpeg}\r\n`;

function read(stream, chunkSizes = [Infinity]) {
  const frames = [];
  const push = createFrameReader(({ timestamp, jpeg }) => {
    frames.push({ timestamp, jpeg: Buffer.from(jpeg).toString("latin1") });
  });
  const bytes = Buffer.from(stream, "latin1");
  for (let at = 0, turn = 0; at < bytes.length; turn += 1) {
    const size = chunkSizes[turn % chunkSizes.length];
    push(bytes.subarray(at, at + size));
    at += size;
  }
  return frames;
}

const pictureParts = fc.oneof(
  fc.nat(255).map(String.fromCharCode),
  fc.constantFrom("\r\n\r\n", "--frame\r\n", "Content-Length: 1\r\n"),
);
const frameLists = fc.array(
  fc
    .tuple(fc.maxSafeNat(), fc.string({ unit: pictureParts, minLength: 1 }))
    .map(([timestamp, jpeg]) => ({ timestamp, jpeg })),
  { minLength: 1 },
);
const chunkings = fc.array(fc.integer({ min: 1, max: 400 }), { minLength: 1 });

test("frames come out whole however the stream is cut, even pictures that look like headers", () => {
  const check = (frames, chunkSizes) =>
    assert.deepEqual(read(frames.map(encode).join(""), chunkSizes), frames);
  fc.assert(fc.property(frameLists, chunkings, check), { seed: 1 });
});

test("a frame that was cut short is never given out", () => {
  const check = (frames, missing) => {
    const stream = frames.map(encode).join("").slice(0, -missing);
    assert.deepEqual(read(stream), frames.slice(0, -1));
  };
  const intoLastFrame = fc.integer({ min: 3, max: 60 });
  fc.assert(fc.property(frameLists, intoLastFrame, check), { seed: 1 });
});

test("headers may come in any order and case", () => {
  assert.deepEqual(
    read("--frame\r\nx-timestamp:7\r\ncontent-length:2\r\n\r\nok\r\n"),
    [{ timestamp: 7, jpeg: "ok" }],
  );
});

test("something that is not the stream is refused before it can fill memory", () => {
  assert.throws(() => read("<html>".repeat(1000)), /too long/);
  assert.throws(() => read("--frame\r\n\r\n"), /no Content-Length/);
  assert.throws(() => read("Content-Length: 9999999999\r\n\r\n"), /too large/);
});

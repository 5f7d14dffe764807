import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { encodeText, toBase64 } from "../../transport/index.js";
import { readAdvertisement } from "./advertisement.js";

const ours = (bytes) => toBase64(Uint8Array.of(0xff, 0xff, ...bytes));

test("the advertised name wins over the one that the system has cached", () => {
  const device = {
    id: "AA:BB",
    name: "Cached",
    localName: "Tawny-0417",
    rssi: -60,
    manufacturerData: ours(encodeText("GL24000417")),
  };

  assert.deepEqual(readAdvertisement(device), {
    serial: "GL24000417",
    address: "AA:BB",
    name: "Tawny-0417",
    rssi: -60,
  });
  assert.equal(
    readAdvertisement({ ...device, localName: null }).name,
    "Cached",
  );
});

test("whatever is advertised, only a well-formed serial gets through", () => {
  const data = fc.oneof(
    fc.constant(null),
    fc.uint8Array().map(toBase64),
    fc.string().map((text) => ours(encodeText(text))),
  );
  const property = fc.property(data, (manufacturerData) => {
    const camera = readAdvertisement({ id: "AA:BB", manufacturerData });
    return camera === null || /^[A-Z0-9]{1,12}$/.test(camera.serial);
  });
  fc.assert(property, { seed: 20, numRuns: 1000 });
});

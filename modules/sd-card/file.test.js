import assert from "node:assert/strict";
import { test } from "node:test";
import { nameOnPhone, packFile, unpackFile } from "./file.js";

const ROW = [
  "9f2c",
  42,
  "IMG_0042.JPG",
  "100GLOAM",
  "photo",
  2911204,
  "2027-01-07T06:43:10+01:00",
  1920,
  1080,
  null,
];
const file = unpackFile(ROW);

test("stored rows and the keys of saved marks keep their form", () => {
  assert.equal(file.key, "9f2c-42-2911204-1799300590000");
  assert.deepEqual(packFile(file), ROW);
});

test("a name on the phone is plain ASCII, whatever the camera and the file are called", () => {
  const nameOf = (cameraName, name) =>
    nameOnPhone(cameraName, { ...file, name });

  assert.equal(
    nameOf("Étang / nord", "a.JPEG"),
    "Etang-nord_2027-01-07_06-43-10_9f2c-42-2911204.jpeg",
  );
  assert.equal(
    nameOf("🦊", "x./../y"),
    "Camera_2027-01-07_06-43-10_9f2c-42-2911204.jpg",
  );
});

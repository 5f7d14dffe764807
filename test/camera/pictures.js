import assert from "node:assert/strict";
import { test } from "node:test";
import exifr from "exifr";
import sharp from "sharp";
import { FRAMES_PER_LOOP } from "../../dev/camera/pictures/liveAction.js";
import { drawScene } from "../../dev/camera/pictures/scene.js";
import { HABITATS } from "../../dev/camera/pictures/scenery/index.js";
import { animalOf } from "../../dev/camera/pictures/visit.js";
import { bodyOf, ownedCamera } from "./client.js";

const AT_NIGHT = {
  takenAtMs: Date.parse("2027-01-07T01:43:10Z"),
  utcOffsetMinutes: 60,
};
const END_OF_IMAGE = 0xffd9;

async function download(t, file) {
  const { get, list } = ownedCamera(t, {
    card: { files: [{ ...AT_NIGHT, ...file }] },
  });
  const [entry] = (await list()).entries;
  return { entry, bytes: await bodyOf(get(entry.fileUrl)) };
}

function boxesOf(mp4) {
  if (mp4.length === 0) return [];
  return [
    mp4.toString("latin1", 4, 8),
    ...boxesOf(mp4.subarray(mp4.readUInt32BE())),
  ];
}

test("a night photo is a whole grey JPEG of its listed size, with its time in EXIF", async (t) => {
  const { entry, bytes } = await download(t, { size: 3e6 });
  assert.equal(bytes.length, entry.size);
  assert.equal(bytes.readUInt16BE(bytes.length - 2), END_OF_IMAGE);

  const [red, , blue] = await sharp(bytes).resize(1, 1).raw().toBuffer();
  assert.ok(Math.abs(red - blue) <= 1);
  const tags = await exifr.parse(bytes, { reviveValues: false });
  assert.equal(
    tags.DateTimeOriginal + tags.OffsetTimeOriginal,
    entry.dateTimeZone,
  );
  assert.equal(tags.ExifImageWidth, entry.width);
});

test("a photo can lie on its side, and have bytes after its end", async (t) => {
  const { entry, bytes } = await download(t, {
    orientation: 6,
    trailingBytes: 100,
  });
  const { orientation, width } = await sharp(bytes).metadata();
  assert.deepEqual([orientation, width], [6, entry.height]);
  assert.equal(bytes.readUInt16BE(bytes.length - 102), END_OF_IMAGE);
});

test("a video is an MP4 of its listed size and length", async (t) => {
  const { entry, bytes } = await download(t, { type: "video", seconds: 20 });
  assert.equal(bytes.length, entry.size);
  assert.deepEqual(
    boxesOf(bytes).filter((box) => box !== "free"),
    ["ftyp", "mdat", "moov"],
  );

  const header = bytes.indexOf("mvhd");
  const seconds =
    bytes.readUInt32BE(header + 20) / bytes.readUInt32BE(header + 16);
  assert.equal(Math.round(seconds), entry._recordTime);
});

test("the stream sends stamped frames whose pictures differ", async (t) => {
  const { get } = ownedCamera(t, { clockOffsetMs: 3_600_000 });
  const frames = [];
  for await (const chunk of (await get("/stream")).body) {
    const part = Buffer.from(chunk);
    const [head, length, stamp] = part
      .toString("latin1")
      .match(
        /^--frame\r\n.*\r\nContent-Length: (\d+)\r\nX-Timestamp: (\d+)\r\n\r\n/,
      );
    assert.equal(part.length, head.length + Number(length) + 2);
    assert.ok(Number(stamp) > Date.now());
    frames.push(part.subarray(head.length, -2));
    // Consecutive frames are identical while no animal is in view.
    const hasChanged = !frames.at(-1).equals(frames[0]);
    if (hasChanged || frames.length === FRAMES_PER_LOOP) break;
  }
  assert.equal((await sharp(frames[0]).metadata()).format, "jpeg");
  assert.notDeepEqual(frames[0], frames.at(-1));
});

test("every animal shows in its habitat", async () => {
  for (const [habitat, { animals }] of Object.entries(HABITATS)) {
    const pictures = new Set();
    for (const name of new Set(animals)) {
      const animal = { ...animalOf(habitat, 1, 0.5), name };
      const image = await drawScene(
        { habitat, light: "day", animal },
        { width: 80, height: 60 },
      );
      pictures.add((await image.raw().toBuffer()).toString("hex"));
    }
    assert.equal(pictures.size, new Set(animals).size);
  }
});

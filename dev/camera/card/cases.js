const MINUTE_MS = 60_000;
const CLOCKS_GO_BACK_MS = Date.parse("2026-10-25T01:00:00Z");
const A_WINTER_DAWN_MS = Date.parse("2026-12-06T06:43:10Z");

const named = (...names) => ({ files: names.map((name) => ({ name })) });
const amongOrdinary = (...files) => ({ files: [{}, ...files, {}] });
const takenAt = (takenAtMs, utcOffsetMinutes = 0) => ({
  takenAtMs,
  utcOffsetMinutes,
});

/** Cards as they come back from the field. */
export const CARD_CASES = {
  sameNameInTwoFolders: {
    files: ["100GLOAM", "101GLOAM"].map((folder) => ({
      name: "IMG_0001.JPG",
      folder,
    })),
  },
  counterRollover: {
    files: [
      { name: "IMG_9998.JPG", folder: "100GLOAM" },
      { name: "IMG_9999.JPG", folder: "100GLOAM" },
      { name: "IMG_0001.JPG", folder: "101GLOAM" },
      { name: "IMG_0002.JPG", folder: "101GLOAM" },
    ],
  },
  clockReset: {
    files: [
      takenAt(A_WINTER_DAWN_MS),
      takenAt(A_WINTER_DAWN_MS + 40 * MINUTE_MS),
      takenAt(3 * MINUTE_MS),
      takenAt(95 * MINUTE_MS),
    ],
  },
  // The wall clock reads 02:30, 02:50, 02:10, and then 02:30 again.
  daylightSaving: {
    files: [
      takenAt(CLOCKS_GO_BACK_MS - 30 * MINUTE_MS, 120),
      takenAt(CLOCKS_GO_BACK_MS - 10 * MINUTE_MS, 120),
      takenAt(CLOCKS_GO_BACK_MS + 10 * MINUTE_MS, 60),
      takenAt(CLOCKS_GO_BACK_MS + 30 * MINUTE_MS, 60),
    ],
  },
  burstInOneSecond: {
    files: Array(5).fill({ ...takenAt(A_WINTER_DAWN_MS), size: 700_000 }),
  },
  emptyAndTruncated: amongOrdinary(
    { size: 0 },
    { size: 40_000 },
    { type: "video", size: 9000 },
  ),
  bytesAfterEndMarker: amongOrdinary({ trailingBytes: 4096 }),
  missingThumbnail: amongOrdinary({ noThumbnail: true }),
  exifRotation: amongOrdinary({ orientation: 6 }, { orientation: 3 }),
  mixedExtensions: named(
    "img_0001.jpg",
    "IMG_0002.JPG",
    "IMG_0003.MP4",
    "IMG_0004.MOV",
    "IMG_0005.AVI",
  ),
  strayFiles: amongOrdinary(
    { name: "CAMERA.LOG", size: 18_204 },
    { name: "Thumbs.db", size: 96_256 },
    { name: ".DS_Store", size: 6148 },
  ),
  hugeVideo: { files: [{ type: "video", size: 3e9, seconds: 1800 }] },
  hostileNames: named(
    "../../escape.JPG",
    "..\\..\\escape.JPG",
    "what? 100% #1.JPG",
    "<img src=x onerror=alert(1)>.JPG",
    "hérisson 🦔.JPG",
    `${"long".repeat(60)}.JPG`,
  ),
  lockedFile: amongOrdinary({ locked: true }),
  unreadableFile: amongOrdinary({ unreadable: true }),
  fiftyThousand: { files: 50_000 },
  nearlyFull: { files: 120, usedShare: 0.93 },
};

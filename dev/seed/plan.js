const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export const LOGINS = {
  owner: "owner@gloaming.test",
  operator: "operator@gloaming.test",
  viewer: "viewer@gloaming.test",
};

export const DISPLAY_NAMES = {
  owner: "Maren Holt",
  operator: "Tomas Verbeek",
  viewer: "Ines Carvalho",
};

/** The owner's cameras. `members` and `invited` name logins, which are also their roles. */
export const PAIRED_CAMERAS = [
  {
    name: "Alder weir",
    site: "Mill Wood",
    seenAgoMs: 12 * MINUTE_MS,
    members: ["operator", "viewer"],
    settings: { videoSeconds: 30, pirDelaySeconds: 10 },
    placements: [
      {
        daysAgo: 140,
        lat: 52.09571,
        lng: 5.82816,
        notes: "Willow above the footbridge",
      },
      {
        daysAgo: 62,
        lat: 52.09468,
        lng: 5.83042,
        notes: "Alder by the weir, 1.2 m, facing upstream",
      },
    ],
    camera: {
      serial: "GL24000417",
      code: "481526",
      habitat: "stream",
      batteryPct: 82,
      card: { files: 2571, photoBytes: 3e6, totalBytes: 16e9 },
    },
  },
  {
    name: "Hedgehog gap",
    site: "Garden",
    wifiMode: "network",
    seenAgoMs: 5 * HOUR_MS,
    members: ["viewer"],
    settings: { sensitivity: "high", photoMp: 8 },
    placements: [
      {
        daysAgo: 21,
        lat: 52.08213,
        lng: 5.81377,
        notes: "Stake by the water butt, 30 cm",
      },
    ],
    camera: {
      serial: "GL24000952",
      code: "730914",
      model: "Wren HD",
      habitat: "garden",
      batteryPct: 94,
      card: { files: 640, photoBytes: 1.5e6 },
    },
  },
  {
    name: "Old beeches",
    site: "Mill Wood",
    seenAgoMs: 74 * HOUR_MS,
    members: ["operator"],
    settings: { schedule: [{ days: EVERY_DAY, start: "16:30", end: "08:00" }] },
    placements: [
      {
        daysAgo: 48,
        lat: 52.09803,
        lng: 5.83655,
        notes: "Third beech past the sett, 80 cm",
      },
    ],
    camera: {
      serial: "GL24001288",
      code: "265803",
      habitat: "woodland",
      batteryPct: 12,
      clockOffsetMs: HOUR_MS,
      card: { files: 1480, photoBytes: 3e6 },
    },
  },
  {
    name: "Top clearing",
    site: "Long Meadow",
    seenAgoMs: 26 * HOUR_MS,
    invited: ["viewer"],
    settings: { resolution: "4k", videoSeconds: 15 },
    placements: [
      {
        daysAgo: 190,
        lat: 52.10642,
        lng: 5.85219,
        notes: "Gatepost on the east side",
      },
    ],
    camera: {
      serial: "GL24001603",
      code: "908172",
      habitat: "meadow",
      batteryPct: 67,
      card: { files: 9400, photoBytes: 3e6, totalBytes: 32e9, usedShare: 0.93 },
    },
  },
];

export const UNPAIRED_CAMERAS = [
  {
    serial: "GL24002046",
    code: "314159",
    habitat: "woodland",
    batteryPct: 100,
    card: { files: 240, photoBytes: 3e6 },
  },
  {
    serial: "GL24002731",
    code: "271828",
    habitat: "garden",
    batteryPct: 98,
    model: "Wren HD",
  },
  {
    serial: "GL24003375",
    code: "161803",
    habitat: "meadow",
    profile: "field",
    note: "As slow as a real one",
    card: { files: 2500, photoBytes: 3e6 },
  },
];

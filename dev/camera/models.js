const LONGEST_4K_CLIP_SECONDS = 60;

/**
 * `lacks` lists values that a model never takes.
 * `objectTo` gives its reason for refusing a combination of settings.
 */
export const MODELS = {
  "Tawny 4K": {
    shortName: "Tawny",
    firmware: "1.4.2",
    lacks: {},
    objectTo: ({ resolution, videoSeconds }) =>
      resolution === "4k" && videoSeconds > LONGEST_4K_CLIP_SECONDS
        ? `This camera records 4K for at most ${LONGEST_4K_CLIP_SECONDS} seconds.`
        : null,
  },
  "Wren HD": {
    shortName: "Wren",
    firmware: "2.0.7",
    lacks: { resolution: ["2k", "4k"], photoMp: [24] },
    objectTo: () => null,
  },
};

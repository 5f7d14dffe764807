const USUAL_BYTES_PER_SECOND = 1.5e6;
const SAMPLE_MS = 250;
const SAMPLES_KEPT = 12;

/** The link's speed over its last few seconds of work. */
export function createSpeedometer() {
  let samples = [];
  let open = null;
  let measured = null;

  function closeSample(now) {
    const sample = { bytes: open.bytes, ms: now - open.startedAt };
    samples = [...samples, sample].slice(-SAMPLES_KEPT);
    const total = (field) =>
      samples.reduce((sum, each) => sum + each[field], 0);
    measured = (total("bytes") / total("ms")) * 1000;
    open = { startedAt: now, bytes: 0 };
  }

  return {
    count(bytes) {
      const now = Date.now();
      open ??= { startedAt: now, bytes: 0 };
      open.bytes += bytes;
      if (now - open.startedAt >= SAMPLE_MS) closeSample(now);
    },

    /** The time until the next bytes is a break, and not slowness. */
    rest() {
      open = null;
    },

    measured: () => measured,
    expected: () => measured ?? USUAL_BYTES_PER_SECOND,
  };
}

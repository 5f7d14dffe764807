// Each reading guesses the clock offset afresh, which would make a running time stutter.
const SAME_RECORDING_MS = 2000;

function steadied(status, previous) {
  if (!status.recording || !previous?.recording) return status;

  const { recordingSince } = previous;
  const driftMs = Math.abs(status.recordingSince - recordingSince);
  return driftMs < SAME_RECORDING_MS ? { ...status, recordingSince } : status;
}

/** Keeps the status that was asked for last, whatever order the replies come in. */
export function createStatusLog(onStatus) {
  let latest = null;
  let lastAsked = 0;
  let lastKept = 0;

  async function record(reading) {
    const number = ++lastAsked;
    const status = await reading;
    if (number > lastKept) {
      lastKept = number;
      latest = steadied(status, latest);
      onStatus(latest);
    }
    return latest;
  }

  return { record, latest: () => latest };
}

import {
  isSendable,
  sendableKeys,
  withHeld,
  withRefusal,
  withResult,
} from "./draft.js";

const MAX_VERSION_CONFLICTS = 3;

/** Sends a draft's edits one at a time, so that each gets the camera's own verdict. */
export async function sendEdits({ store, settings, readBack }) {
  const { getState, setState } = store;
  const refusals = new Map();

  async function write(key) {
    const { held, edits } = getState();
    const { value } = edits[key];
    const version = await settings.write(key, value, held.version);
    const values = { ...held.values, [key]: value };
    setState((draft) => withHeld(draft, { values, version }));
  }

  async function send(key, conflicts = 0) {
    refusals.delete(key);
    if (!isSendable(getState(), key)) return;
    try {
      await write(key);
    } catch (error) {
      await recover(key, error, conflicts);
    }
  }

  async function recover(key, error, conflicts) {
    if (error.code === "invalidParameterValue") {
      const { version } = getState().held;
      return refusals.set(key, { reason: error.message, version });
    }
    if (error.code === "versionConflict" && conflicts < MAX_VERSION_CONFLICTS) {
      await readBack();
      return send(key, conflicts + 1);
    }
    const state = error.refused ? "unsent" : "unconfirmed";
    setState((draft) => withResult(draft, key, state));
    throw error;
  }

  function markLeftovers() {
    for (const [key, { reason }] of refusals) {
      setState((draft) => withRefusal(draft, key, reason));
    }
    for (const key of sendableKeys(getState())) {
      if (key in getState().results) continue;
      setState((draft) => withResult(draft, key, "unsent"));
    }
  }

  try {
    for (const key of sendableKeys(getState())) await send(key);

    // 4K may be refused only until the shorter clip length behind it has been set.
    for (const [key, { version }] of [...refusals]) {
      if (version !== getState().held.version) await send(key);
    }
    await readBack();
  } finally {
    markLeftovers();
  }
}

import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { settingsSchema } from "../../rules/index.js";
import { isConnected, stateFor } from "../connection/state.js";
import { failure } from "../failures.js";
import { shared } from "../promises.js";
import { EMPTY_DRAFT, withEdit, withHeld } from "./draft.js";
import { sendEdits } from "./sendEdits.js";

/** One camera's settings form: it starts from the synced snapshot and follows the camera itself. */
export function createSettingsEditor({ link, cloud, cameraId }) {
  const store = createStore(() => ({
    ...EMPTY_DRAFT,
    offered: {},
    applying: false,
    error: null,
  }));
  const { getState, setState } = store;
  const queue = pLimit(1);

  const snapshotIn = ({ rows }) => rows.settings.get(cameraId);

  function hasLostTouch() {
    const { error } = getState();
    return error !== null && !error.refused;
  }

  function cameraStatus() {
    const state = stateFor(link.store.getState(), cameraId);
    return isConnected(state) ? state.status : null;
  }

  function takeSnapshot(snapshot) {
    if (!snapshot || snapshot.version <= getState().held?.version) return;
    const values = settingsSchema.parse(snapshot);
    setState((draft) => withHeld(draft, { values, version: snapshot.version }));
  }

  /** Reads and writes take turns, so that a slow read cannot undo a newer write. */
  function inTurn(work) {
    async function run() {
      if (!cameraStatus()) throw failure("notConnected");
      await work(link.camera().settings);
    }
    return queue(run).catch((error) => setState({ error }));
  }

  async function read(settings) {
    const { offered, ...held } = await settings.read();
    setState((draft) => ({ ...withHeld(draft, held), offered }));
    if (hasLostTouch()) setState({ error: null });
  }

  async function write(settings) {
    try {
      await sendEdits({ store, settings, readBack: () => read(settings) });
    } finally {
      const { values, version } = getState().held;
      await cloud.reportSettings(cameraId, { ...values, version });
    }
  }

  const refresh = shared(() => inTurn(read));

  const apply = shared(async () => {
    setState({ applying: true, results: {}, error: null });
    await inTurn(write);
    setState({ applying: false });
  });

  function followCamera() {
    const { held, offered, applying } = getState();
    const status = cameraStatus();
    if (!status || applying) return;

    const hasRead = Object.keys(offered).length > 0;
    const isCurrent = hasRead && status.settingsVersion === held.version;
    if (hasLostTouch() || !isCurrent) refresh();
  }

  /** Keeps the form current until the function that it returns is called. */
  function open() {
    const stopFollowingLink = link.store.subscribe(followCamera);
    const stopFollowingCloud = cloud.store.subscribe((state, before) => {
      const isNew = snapshotIn(state) !== snapshotIn(before);
      if (isNew && !cameraStatus()) takeSnapshot(snapshotIn(state));
    });
    followCamera();
    return () => {
      stopFollowingLink();
      stopFollowingCloud();
    };
  }

  function edit(key, value) {
    const checked = settingsSchema.shape[key].parse(value);
    setState((draft) => withEdit(draft, key, checked));
  }

  takeSnapshot(snapshotIn(cloud.store.getState()));
  return { store, open, edit, apply, refresh };
}

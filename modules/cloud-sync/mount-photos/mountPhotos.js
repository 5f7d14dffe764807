import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { describeStorageFailure } from "../local/failure.js";
import { createAlbum } from "./album.js";
import { orphansAmong, unsentAmong, worthFetching } from "./choices.js";

const REFUSALS = [403, 413, 422];

const isInStep = ({ status, waiting }) =>
  status.phase === "synced" && waiting.length === 0;

const retryAfterNextSync = () => {};

/**
 * Keeps each placement's photo on the phone, and sends it after every sync until
 * the server has it. `store` holds the ids that are `kept`, and the server's
 * `refusals` (id → message), which are tried again at the next start.
 */
export function createMountPhotos({ platform, cloud }) {
  const store = createStore(() => ({ kept: new Set(), refusals: new Map() }));
  const album = createAlbum(platform, cloud.userId, store);
  const changeAlbum = pLimit(1);
  const rounds = pLimit(1);
  let unsubscribe = null;

  const unsent = () =>
    unsentAmong(album.ids(), cloud.store.getState(), cloud.userId);

  async function forgetOrphans() {
    await album.open();
    const state = cloud.store.getState();
    if (isInStep(state)) await album.remove(orphansAmong(album.ids(), state));
  }

  async function send(id) {
    const { refusals } = store.getState();
    if (!unsubscribe || refusals.has(id)) return;
    try {
      await cloud.uploadPlacementPhoto(id, await album.bytesOf(id));
      await cloud.syncNow();
    } catch (error) {
      if (!REFUSALS.includes(error.status)) throw error;
      store.setState({ refusals: new Map(refusals).set(id, error.message) });
    }
  }

  async function fetchPhoto(id) {
    if (!unsubscribe) return;
    const bytes = await cloud.downloadPlacementPhoto(id);
    // The user may have signed out while it was coming.
    await changeAlbum(() => unsubscribe && album.addPhoto(id, bytes));
  }

  async function catchUp() {
    await changeAlbum(forgetOrphans);
    // The server refuses the photo of a placement that is still in the queue.
    if (!isInStep(cloud.store.getState())) return;

    for (const id of unsent()) await send(id).catch(retryAfterNextSync);
    for (const id of worthFetching(cloud.store.getState())) {
      if (!store.getState().kept.has(id)) await fetchPhoto(id);
    }
  }

  function planRound() {
    if (rounds.pendingCount === 0) rounds(catchUp).catch(retryAfterNextSync);
  }

  // The photo is stored first, so that no saved placement is ever without it.
  async function addWithPhoto(fields, photoBytes) {
    const id = platform.crypto.randomUUID();
    if (photoBytes) await album.addPhoto(id, photoBytes);
    return cloud.addPlacement({ ...fields, id });
  }

  async function uriOf(id) {
    await changeAlbum(album.open);
    if (!(await album.has(id))) await fetchPhoto(id);
    return album.uriOf(id);
  }

  function stop() {
    unsubscribe?.();
    unsubscribe = null;
  }

  return {
    store,
    stop,
    countUnsent: () => unsent().length,
    uriOf: (placementId) => uriOf(placementId).catch(describeStorageFailure),
    addPlacement: (fields, photoBytes) =>
      changeAlbum(addWithPhoto, fields, photoBytes).catch(
        describeStorageFailure,
      ),

    start() {
      unsubscribe ??= cloud.store.subscribe(({ status }, previous) => {
        if (status !== previous.status) planRound();
      });
      planRound();
    },

    erase() {
      stop();
      return changeAlbum(album.erase);
    },
  };
}

import { once } from "es-toolkit/function";
import { createStore } from "zustand/vanilla";
import { ignore } from "../../camera-link/index.js";
import { inPlainWords } from "../failures.js";
import { sizeOf } from "../timeline/index.js";
import { catchUp } from "./catchUp.js";

// Screens regroup every file that they are shown, so a long listing shows itself ever less often.
const GROWTH_WORTH_SHOWING = 1.25;
const CARD_CHANGES = new Set(["wrongCard", "noCard"]);

const CLOSED = {
  loaded: false,
  storageId: null,
  noCard: false,
  files: [],
  totalBytes: 0,
  fileCount: 0,
  listing: false,
  complete: false,
  listedAt: null,
  newAfterId: 0,
  error: null,
};

const isSameList = (a, b) =>
  a.length === b.length && a.every((file, place) => file === b[place]);

/** The files on whichever card one camera holds, kept current while a screen has it open. */
export function createBrowser(cameraId, parts) {
  const { link, slot, indexes, summaries, saved } = parts;
  const store = createStore(() => CLOSED);
  let screens = 0;
  let shown = null;
  let stopWatching = null;
  let listing = null;
  let refreshing = null;
  let isStale = false;

  function contentsOf(index) {
    const files = index.newestFirst();
    const before = store.getState().files;
    const { listedAt } = summaries.ofCard(index.storageId);
    return {
      files: isSameList(files, before) ? before : files,
      totalBytes: sizeOf(files),
      fileCount: slot.of(cameraId)?.fileCount ?? files.length,
      complete: listedAt !== null && index.coverage().gaps.length === 0,
      listedAt,
    };
  }

  function showContents() {
    if (shown) store.setState(contentsOf(shown.index));
  }

  function wantedCard() {
    const card = slot.of(cameraId);
    return card ? card.storageId : summaries.lastCardIn(cameraId);
  }

  function show(held, state) {
    shown?.release();
    shown = held;
    store.setState({ ...CLOSED, ...state });
  }

  async function showStored(storageId, signal) {
    const held = indexes.hold(storageId);
    try {
      await Promise.all([held.index.load(), saved.loadCard(storageId)]);
      if (signal.aborted) return;
      show(indexes.hold(storageId), {
        ...contentsOf(held.index),
        loaded: true,
        listing: Boolean(slot.of(cameraId)?.hasWifi),
        storageId,
        newAfterId: summaries.ofCard(storageId).seenId,
      });
    } finally {
      held.release();
    }
  }

  async function list(index, signal) {
    function onPage({ fileCount }, { isNewest }) {
      if (signal.aborted) return;
      if (isNewest)
        summaries.markListed(index.storageId, new Date().toISOString());
      const worthShowing = store.getState().files.length * GROWTH_WORTH_SHOWING;
      if (isNewest || index.count() >= worthShowing) {
        store.setState({ ...contentsOf(index), fileCount });
      }
    }

    store.setState({ listing: true, error: null });
    await catchUp(index, slot.overWifi(cameraId), { signal, onPage });
  }

  async function bringUpToDate(signal) {
    await summaries.load();
    const storageId = wantedCard();
    if (signal.aborted) return;
    if (!storageId) {
      return show(null, { loaded: true, noCard: Boolean(slot.of(cameraId)) });
    }
    if (storageId !== shown?.index.storageId)
      await showStored(storageId, signal);
    if (!signal.aborted && slot.of(cameraId)?.hasWifi) {
      await list(shown.index, signal);
    }
  }

  async function refreshOnce() {
    listing = new AbortController();
    const { signal } = listing;
    try {
      await bringUpToDate(signal);
    } catch (error) {
      // Fresh status names the new card, which calls this listing off and starts another.
      if (CARD_CHANGES.has(error.code))
        await link.refreshStatus().catch(ignore);
      if (signal.aborted) return;
      store.setState({ loaded: true, error: inPlainWords(error) });
    }
  }

  async function refreshWhileStale() {
    do {
      isStale = false;
      await refreshOnce();
    } while (isStale && screens > 0);
    refreshing = null;
    store.setState({ ...(shown && contentsOf(shown.index)), listing: false });
  }

  async function refresh() {
    if (screens === 0) return;
    isStale = true;
    refreshing ??= refreshWhileStale();
    await refreshing;
  }

  function onSlotChange() {
    const card = slot.of(cameraId);
    const isSameCard = card?.storageId === shown?.index.storageId;
    if (!card?.hasWifi || !isSameCard) listing.abort();
    refresh();
  }

  function close() {
    screens -= 1;
    if (screens > 0) return;
    stopWatching();
    listing.abort();
    show(null, CLOSED);
  }

  function open() {
    screens += 1;
    if (screens === 1) {
      stopWatching = slot.watch(onSlotChange);
      refresh();
    }
    return once(close);
  }

  function markSeen() {
    const { storageId, files } = store.getState();
    if (files.length > 0) summaries.markSeen(storageId, files[0].id);
  }

  return { store, open, refresh, markSeen, showContents };
}

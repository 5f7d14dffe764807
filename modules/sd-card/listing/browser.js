import { once } from "es-toolkit/function";
import { ignore } from "../../camera-link/index.js";
import { inPlainWords } from "../failures.js";
import { catchUp } from "./catchUp.js";

const CARD_CHANGES = new Set(["wrongCard", "noCard"]);

/** Keeps `view` on whichever card one camera holds, and current, while a screen has it open. */
export function createBrowser(cameraId, view, parts) {
  const { link, slot, summaries, pictures, saved, caches } = parts;
  const { store } = view;
  let screens = 0;
  let stopWatching = null;
  let listing = null;
  let refreshing = null;
  let isStale = false;

  async function list(index, signal) {
    function onPage({ isNewest }) {
      if (signal.aborted) return;
      if (!isNewest) return view.showIfGrown();
      summaries.markListed(index.storageId);
      view.showIndex();
    }

    store.setState({ listing: true });
    await catchUp(index, slot.overWifi(cameraId), {
      signal,
      card: slot.of(cameraId),
      onPage,
      onGone: saved.dropMarks,
      giveWay: pictures.settled,
    });
  }

  async function bringUpToDate(signal) {
    await summaries.load();
    if (signal.aborted) return;

    const card = slot.of(cameraId);
    const storageId = summaries.cardIn(cameraId);
    if (!storageId) return view.clear({ loaded: true, noCard: Boolean(card) });

    const index = await view.showCard(storageId, signal);
    if (card?.hasWifi && !signal.aborted) await list(index, signal);
  }

  async function refreshOnce() {
    listing = new AbortController();
    const { signal } = listing;
    store.setState({ error: null });
    try {
      await bringUpToDate(signal);
    } catch (error) {
      // Fresh status names the new card, which calls this listing off and starts another.
      if (CARD_CHANGES.has(error.code)) {
        await link.refreshStatus().catch(ignore);
      }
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
    view.showIndex({ listing: false });
  }

  async function refresh() {
    if (screens === 0) return;
    isStale = true;
    refreshing ??= refreshWhileStale();
    await refreshing;
  }

  function onSlotChange() {
    const card = slot.of(cameraId);
    const isSameCard = card?.storageId === store.getState().storageId;
    if (!card?.hasWifi || !isSameCard) listing.abort();
    refresh();
  }

  function close() {
    screens -= 1;
    if (screens > 0) return;
    stopWatching();
    listing.abort();
    view.clear();
  }

  function open() {
    screens += 1;
    if (screens === 1) {
      // The phone may have emptied its cache since the last look.
      caches.pictures.forgetPeeks();
      stopWatching = slot.watch(onSlotChange);
      refresh();
    }
    return once(close);
  }

  function markSeen() {
    const { storageId, files } = store.getState();
    if (files.length > 0) summaries.markSeen(storageId, files[0].id);
  }

  return { store, open, refresh, markSeen };
}

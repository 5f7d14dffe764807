import { createStore } from "zustand/vanilla";
import { ignore } from "../../camera-link/index.js";
import { sizeOf } from "../timeline/index.js";

// Screens regroup every file that they are shown, so a long listing shows itself ever less often.
const GROWTH_WORTH_SHOWING = 1.25;

const NOTHING = {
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

/** What screens are shown of one card at a time. */
export function createView({ indexes, summaries, saved }) {
  const store = createStore(() => NOTHING);
  let shown = null;

  function showFiles(storageId, files, state) {
    const { listedAt, fileCount } = summaries.ofCard(storageId);
    store.setState({
      files,
      totalBytes: sizeOf(files),
      loaded: true,
      storageId,
      fileCount,
      listedAt,
      ...state,
    });
  }

  function showIndex(state) {
    if (!shown) return store.setState({ ...state });
    const { index } = shown;
    const files = index.newestFirst();
    const { listedAt } = summaries.ofCard(index.storageId);
    const complete = listedAt !== null && index.coverage().gaps.length === 0;
    index.storeOpening();
    showFiles(index.storageId, files, { complete, ...state });
  }

  function showIfGrown() {
    const worthShowing = store.getState().files.length * GROWTH_WORTH_SHOWING;
    if (shown.index.count() >= worthShowing) showIndex();
  }

  function clear(state) {
    shown?.release();
    shown = null;
    store.setState({ ...NOTHING, ...state });
  }

  async function load(index, signal) {
    const { storageId } = index;
    const [opening] = await Promise.all([
      index.loadOpening(),
      saved.loadCard(storageId),
    ]);
    if (opening.length > 0 && !signal.aborted) showFiles(storageId, opening);

    await index.load();
    if (signal.aborted) return;
    shown = indexes.hold(storageId);
    showIndex();
    saved.check(store.getState().files).catch(ignore);
  }

  /** Shows what the phone has stored of a card, and resolves with its index. */
  async function showCard(storageId, signal) {
    if (storageId !== store.getState().storageId) {
      clear({ listing: true, newAfterId: summaries.ofCard(storageId).seenId });
    }
    if (!shown) await indexes.borrow(storageId, (index) => load(index, signal));
    return shown?.index;
  }

  return { store, showCard, showIndex, showIfGrown, clear };
}

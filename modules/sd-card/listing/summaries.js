import { createStore } from "zustand/vanilla";
import { ignore } from "../../camera-link/index.js";
import { toFile } from "../file.js";
import { createJournal } from "../storage/journal.js";
import { loadOnce } from "../timing.js";

// A format looks just like a swap, so the indexes of a camera's older cards are let go.
const CARDS_PER_CAMERA = 4;
const UNKNOWN_CARD = {
  fileCount: 0,
  seenId: 0,
  newCount: 0,
  latest: null,
  listedAt: null,
};

/** The few facts about each card that lists and dashboards need, kept apart from its index. */
export function createSummaries({ files, folders, slot, indexes }) {
  const cards = createJournal(files, `${folders.documents}/cards.jsonl`);
  // Each camera's storage ids, the latest first.
  const cameras = createJournal(files, `${folders.documents}/cameras.jsonl`);
  const store = createStore(() => ({ byCamera: new Map() }));
  let updateNumber = 0;

  const cardsOf = (cameraId) => cameras.entries.get(cameraId) ?? [];
  const ofCard = (storageId) => cards.entries.get(storageId) ?? UNKNOWN_CARD;

  /** The card that a camera holds or, with no link, held last. Null if there is none. */
  function cardIn(cameraId) {
    const card = slot.of(cameraId);
    return card ? card.storageId : (cardsOf(cameraId)[0] ?? null);
  }

  function publish() {
    const byCamera = new Map();
    for (const [cameraId, [storageId]] of cameras.entries) {
      byCamera.set(cameraId, ofCard(storageId));
    }
    store.setState({ byCamera });
  }

  const load = loadOnce(async () => {
    await Promise.all([cards.load(), cameras.load()]);
    publish();
  });

  function note(storageId, facts) {
    cards.set(storageId, { ...ofCard(storageId), ...facts }).catch(ignore);
    publish();
  }

  async function setCards(cameraId, storageIds) {
    const before = cardsOf(cameraId);
    const stored = cameras.set(cameraId, storageIds.length ? storageIds : null);
    publish();

    const inUse = new Set([...cameras.entries.values()].flat());
    const dropped = before.filter((storageId) => !inUse.has(storageId));
    await Promise.all([
      stored,
      cards.remove(dropped),
      ...dropped.map(indexes.erase),
    ]);
  }

  const cardsBesides = (cameraId, storageId) =>
    cardsOf(cameraId).filter((other) => other !== storageId);

  function noteInserted({ cameraId, storageId }) {
    if (cardsOf(cameraId)[0] === storageId) return;
    const latestFirst = [storageId, ...cardsBesides(cameraId, storageId)];
    setCards(cameraId, latestFirst.slice(0, CARDS_PER_CAMERA)).catch(ignore);
  }

  // Bluetooth cannot list, so this counts ids. It is too high if new files were deleted.
  function estimate({ storageId, fileCount, newestFileId }) {
    const { seenId, latest } = ofCard(storageId);
    return {
      fileCount,
      newestFileId,
      isExact: fileCount === 0,
      newCount: Math.min(fileCount, Math.max(0, newestFileId - seenId)),
      latest: latest?.id <= newestFileId ? latest : null,
    };
  }

  async function ask({ cameraId, storageId, newestFileId }) {
    const afterId = Math.min(ofCard(storageId).seenId, newestFileId - 1);
    const page = await slot.overWifi(cameraId).list({ afterId, limit: 1 });
    const [newest] = page.entries;
    if (page.storageId !== storageId || !newest) return null;

    const unseenIds = Math.max(0, newest.id - ofCard(storageId).seenId);
    return {
      newCount: Math.min(page.matching, unseenIds),
      latest: toFile(storageId, newest),
    };
  }

  /** Takes in what the connected camera says of its card. */
  async function update() {
    await load();
    const card = slot.current();
    if (!card?.storageId) return;
    updateNumber += 1;
    const thisUpdate = updateNumber;

    noteInserted(card);
    const { storageId, fileCount, newestFileId } = card;
    const known = ofCard(storageId);
    if (known.fileCount !== fileCount || known.newestFileId !== newestFileId) {
      note(storageId, estimate(card));
    }
    if (!card.hasWifi || ofCard(storageId).isExact) return;

    const facts = await ask(card);
    if (facts && thisUpdate === updateNumber) {
      note(storageId, { ...facts, isExact: true });
    }
  }

  function markSeen(storageId, seenId) {
    if (seenId <= ofCard(storageId).seenId) return;
    const { newestFileId = 0, newCount } = ofCard(storageId);
    // Without WiFi the index can end below `newestFileId`, and the files above it stay new.
    const unseenIdCount = Math.max(0, newestFileId - seenId);
    note(storageId, { seenId, newCount: Math.min(newCount, unseenIdCount) });
  }

  return {
    store,
    load,
    update,
    ofCard,
    cardIn,
    markSeen,
    markListed: (storageId) =>
      note(storageId, { listedAt: new Date().toISOString() }),
    forgetCard: (cameraId, storageId) =>
      setCards(cameraId, cardsBesides(cameraId, storageId)),
    forgetCamera: (cameraId) => load().then(() => setCards(cameraId, [])),
    flush: () => Promise.all([cards.flush(), cameras.flush()]),
  };
}

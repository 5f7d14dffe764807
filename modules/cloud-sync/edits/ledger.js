import pLimit from "p-limit";
import { shallow } from "zustand/vanilla/shallow";
import { Failure } from "../../transport/index.js";
import { storageKeys } from "../local/keys.js";
import { createQueue } from "../local/queue.js";
import { createReplica, ROW_KINDS } from "../local/replica.js";
import {
  isRefused,
  isReport,
  isWaiting,
  refusalFailure,
  supersedes,
} from "./entries.js";
import { createOverlay } from "./overlay.js";

// Most of a large account, and not on the Camera list.
const LATE_KINDS = ["settings", "placement"];
const EARLY_KINDS = ROW_KINDS.filter((kind) => !LATE_KINDS.includes(kind));

/** A list that keeps its identity redraws nothing. */
const unlessSame = (next, shown) => (shallow(next, shown) ? shown : next);

/**
 * Holds the confirmed rows and the queue, changes them one step at a time, and
 * publishes the one laid over the other to `store`.
 */
export function createLedger({ storage, session, store }) {
  const keys = storageKeys(session.userId);
  const inTurn = pLimit(1);
  let isOpen = false;
  let replica, queue, overlay;

  const waiting = () => queue.all().filter(isWaiting);

  function rebuild({ answered = [], ...flags } = {}) {
    const skipped = new Set(answered);
    overlay = createOverlay(replica.rows(), session);
    for (const entry of waiting()) {
      if (!skipped.has(entry)) overlay.apply(entry);
    }
    const entries = queue.all().filter((entry) => !isReport(entry));
    store.setState((state) => ({
      rows: overlay.rows(),
      waiting: unlessSame(entries.filter(isWaiting), state.waiting),
      refused: unlessSame(entries.filter(isRefused), state.refused),
      ...flags,
    }));
  }

  async function open() {
    replica = createReplica(storage, keys);
    queue = createQueue(storage, keys);
    const [storedKeys] = await Promise.all([
      storage.getAllKeys(),
      replica.loadCheckpoint(),
    ]);
    await Promise.all([
      queue.load(storedKeys),
      replica.loadRows(EARLY_KINDS, storedKeys),
    ]);
    const lastSyncAt = replica.checkpoint().syncedAt;
    rebuild({ ready: true, status: { phase: "syncing", lastSyncAt } });

    await replica.loadRows(LATE_KINDS, storedKeys);
    isOpen = true;
    rebuild({ loaded: true });
  }

  const step =
    (work) =>
    (...args) =>
      inTurn(() => {
        if (isOpen) return work(...args);
        throw new Failure("signedOut", "Sign in again to save this change.");
      });

  async function add(makeEntry) {
    const entry = makeEntry({
      shown: overlay.rows(),
      confirmed: replica.rows(),
      inSlotOf: queue.inSlotOf,
    });
    if (!entry) return;
    const verdict = overlay.apply(entry);
    if (verdict.outcome === "rejected") throw refusalFailure(verdict);

    const { refused } = store.getState();
    const outdated = refused.filter((older) => supersedes(entry, older));
    try {
      await queue.append(entry);
      await queue.remove(outdated);
    } catch (error) {
      rebuild();
      throw error;
    }
    // Not rebuilt, so that an edit is as quick behind a long queue as behind none.
    store.setState((state) => ({
      rows: overlay.rows(),
      waiting: isReport(entry) ? state.waiting : [...state.waiting, entry],
      refused: refused.filter((older) => !outdated.includes(older)),
    }));
  }

  return {
    open: () => inTurn(open),
    close: () =>
      inTurn(() => {
        isOpen = false;
      }),

    waiting,
    confirmed: () => replica.rows(),
    checkpoint: () => replica.checkpoint(),
    saveConfirmed: (checkpoint) => replica.save(checkpoint),

    /** Stores, then shows, the entry (if any) that `makeEntry` makes of the present state. */
    add: step(add),

    /** `changes` already hold whatever the `answered` entries did. */
    confirm: step((changes, answered) => {
      if (replica.apply(changes)) rebuild({ answered });
    }),

    changeQueue: step(async (change) => {
      try {
        await change(queue);
      } finally {
        rebuild();
      }
    }),
  };
}

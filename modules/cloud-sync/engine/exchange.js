import { LIMITS } from "../../rules/index.js";
import { entriesForLostRecords } from "../edits/lostRecords.js";
import { recordResults, renewRejected } from "../edits/results.js";
import { ROW_KINDS } from "../local/replica.js";
import { getBatchSize } from "../remote/batchSize.js";

const isPairing = ({ type }) => type === "camera.add";

function markUnmentionedAsGone(changes, held) {
  for (const kind of ROW_KINDS) {
    for (const id of held[kind].keys()) {
      if (!changes[kind].has(id)) changes[kind].set(id, null);
    }
  }
}

/**
 * Sends the queue and takes in the server's news. The app may be killed between
 * any two writes, so their order is fixed: passes, rows, cursor, and only then
 * the queue. Whatever is repeated after a restart is harmless.
 */
export function createExchange(context) {
  const { feed, ledger, keyring, departures, store, session, now } = context;
  let hasPulled = false;

  const isStillHere = (cameraId) =>
    ledger.confirmed().camera.has(cameraId) ||
    store.getState().rows.camera.has(cameraId);

  async function queueLostRecords(served) {
    const held = ledger.confirmed();
    const entries = await entriesForLostRecords({ held, served }, context);
    await ledger.changeQueue((queue) => queue.prepend(entries));
  }

  async function takeIn(news, answered = []) {
    const { changes, cursor, isEverything, wasRestored } = news;
    const passes = [...changes.pass.values()].filter(Boolean);
    if (passes.length > 0) context.onBusy();
    if (wasRestored) await queueLostRecords(changes);
    if (isEverything) markUnmentionedAsGone(changes, ledger.confirmed());

    await ledger.confirm(changes, answered);
    await departures.check(changes.camera.keys(), isStillHere);
    if (passes.length > 0) await keyring.savePasses(passes);
    const { deviceId } = isEverything ? session : ledger.checkpoint();
    await ledger.saveConfirmed({ cursor, deviceId, syncedAt: now() });
  }

  async function pull(options) {
    const since = ledger.checkpoint().cursor;
    await takeIn(await feed.pull({ since, ...options }));
    hasPulled = true;
  }

  async function toWire({ id, type, recordId, baseVersion, fields }) {
    const edit = { id, type, recordId, baseVersion, fields };
    if (!isPairing(edit)) return edit;
    const claimSecret = await keyring.getSecret(edit);
    return { ...edit, fields: { ...fields, claimSecret } };
  }

  async function pushBatch(signal) {
    const entries = ledger.waiting().slice(0, LIMITS.editsPerPush);
    const edits = await Promise.all(entries.map(toWire));
    const batchSize = getBatchSize(edits);
    const batchEntries = entries.slice(0, batchSize);
    const { results, news } = await feed.push({
      edits: edits.slice(0, batchSize),
      since: ledger.checkpoint().cursor,
      sentAt: now(),
      signal,
    });
    if (news.wasRestored) {
      await ledger.changeQueue((queue) =>
        renewRejected(queue, batchEntries, results, context.newEditId),
      );
      await takeIn(news);
    } else {
      await takeIn(news, batchEntries);
      await settle(batchEntries, results);
    }
  }

  async function settle(sent, results) {
    const pairings = sent.filter(isPairing);
    await Promise.all(pairings.map(keyring.removeSecret));
    await departures.check(
      pairings.map(({ recordId }) => recordId),
      (cameraId) => ledger.confirmed().camera.has(cameraId),
    );
    await ledger.changeQueue((queue) => recordResults(queue, sent, results));
  }

  const hasEdits = () => ledger.waiting().length > 0;

  return {
    hasEdits,
    waitForNews: (signal) => pull({ signal, waitForChange: true }),

    async catchUp(signal) {
      // A restore ends every session, and edits must not be judged until what it lost is back.
      if (!hasPulled || !hasEdits()) await pull({ signal });
      while (hasEdits()) await pushBatch(signal);
      // Passes name a device, so one that was given a new id needs them all again.
      if (ledger.checkpoint().deviceId !== session.deviceId) {
        await pull({ signal, since: null });
      }
    },
  };
}

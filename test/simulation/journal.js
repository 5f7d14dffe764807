import { convertColumnsToRows } from "@gloaming/modules/rules";

/** What happened in one run, as seen from outside both the phones and the servers. */
export function createJournal() {
  const journal = {
    /** Ids of the edits that a phone showed its user as saved. */
    shown: new Set(),
    /** By edit id: `{edit, userId, verdicts}`, with each distinct verdict it was given. */
    answered: new Map(),
    /** "<user id> <camera id>", for each row that was sent, and each time access was offered. */
    sentTo: new Set(),
    offeredTo: new Set(),
    counts: { networkFaults: 0, appKills: 0, serverKills: 0 },

    count: (name) => journal.counts[name]++,
    noteShown: (edits) => edits.forEach(({ id }) => journal.shown.add(id)),
    noteOffer: (userId, cameraId) =>
      journal.offeredTo.add(`${userId} ${cameraId}`),

    recordPage(userId, { changes }) {
      const { user, device, site, ...cameraChanges } = changes;
      const rows = Object.values(cameraChanges).flatMap(convertColumnsToRows);
      for (const row of rows) {
        journal.sentTo.add(`${userId} ${row.cameraId ?? row.id}`);
      }
    },

    noteResults(userId, edits, results) {
      edits.forEach((edit, at) => {
        const verdicts = journal.answered.get(edit.id)?.verdicts ?? new Set();
        verdicts.add(results[at].code ?? "accepted");
        journal.answered.set(edit.id, { edit, userId, verdicts });
        if (edit.type === "camera.add")
          journal.noteOffer(userId, edit.recordId);
      });
    },
  };
  return journal;
}

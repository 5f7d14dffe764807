import { rowsWhere } from "../views/rowsWhere.js";
import { isRefused, isReport, supersedes } from "./entries.js";

const isRejection = ({ outcome }) => outcome === "rejected";

function isWorthTelling(entry, { code }) {
  const wasAlreadyGone = entry.type.endsWith(".remove") && code === "noAccess";
  const wasNeverLost = entry.resent && code === "removed";
  return !isReport(entry) && !wasAlreadyGone && !wasNeverLost;
}

/** Takes answered entries out of the queue, except for refusals that the user must hear of. */
export async function recordResults(queue, sent, results) {
  const refusals = [];
  const finished = [];
  results.forEach((result, at) => {
    const entry = sent[at];
    // A newer report may have taken this one's slot meanwhile.
    if (queue.inSlotOf(entry)?.id !== entry.id) return;
    if (isRejection(result) && isWorthTelling(entry, result)) {
      refusals.push({ ...entry, code: result.code, message: result.message });
    } else {
      finished.push(entry);
    }
  });
  await queue.put(refusals);

  const isOutdated = (older) =>
    rowsWhere(refusals, "recordId", older.recordId).some(
      (newer) => newer.position > older.position && supersedes(newer, older),
    );
  const outdated = queue.all().filter(isRefused).filter(isOutdated);
  await queue.remove([...finished, ...outdated]);
}

/** Gives rejected entries new ids, so that the server judges them again instead of repeating itself. */
export async function renewRejected(queue, sent, results, newEditId) {
  const rejected = sent.filter((entry, at) => isRejection(results[at]));
  const renewable = rejected.filter((entry) => !isReport(entry));
  await queue.put(renewable.map((entry) => ({ ...entry, id: newEditId() })));
  await queue.remove(renewable);
}

// An entry is an edit in the queue, with what is needed to describe it later.
// A refused one stays there, with the server's `code` and `message`.
import { parseEdit } from "../../rules/index.js";
import { Failure } from "../../transport/index.js";

const REPORTS = new Set(["camera.report", "settings.report", "device.update"]);

/** The app sends these by itself, so the user is never told of them. */
export const isReport = ({ type }) => REPORTS.has(type);
export const isRefused = (entry) => entry.code !== undefined;
export const isWaiting = (entry) => !isRefused(entry);
export const kindOf = ({ type }) => type.split(".")[0];

/** Reports on one record share a slot in the queue, so they never pile up. */
export const slotOf = (edit) =>
  isReport(edit) ? `${edit.type} ${edit.recordId}` : edit.id;

export const refusalFailure = ({ code, message, status }) =>
  new Failure(code, message, { status });

function cameraIdOf(edit) {
  if (kindOf(edit) === "camera") return edit.recordId;
  return edit.fields?.cameraId;
}

/** Checks and cleans an edit, and names its subject while that is still in `rows`. */
export function toEntry(draft, rows, madeAt) {
  const { edit, refusal } = parseEdit(draft);
  if (refusal) throw refusalFailure(refusal);

  const cameraId = cameraIdOf(edit);
  const record = rows.camera.get(cameraId) ?? rows.site.get(edit.recordId);
  const subject = record?.name ?? edit.fields?.name;
  return { ...edit, cameraId, subject, madeAt };
}

/** Does `newer` set everything that `older` did, so that nobody needs to hear of that? */
export const supersedes = (newer, older) =>
  newer.type === older.type &&
  newer.recordId === older.recordId &&
  Object.keys(older.fields ?? {}).every((field) => field in newer.fields);

import { chunk, groupBy } from "es-toolkit/array";
import { failure } from "../failures.js";

const inRequests = (files, size) =>
  Object.values(groupBy(files, ({ storageId }) => storageId)).flatMap(
    (onCard) => chunk(onCard, size),
  );

export const failedFor = (files, { message }) =>
  files.map((file) => ({ file, message }));

/** Deletes files a request at a time. Each ends up in `deleted` or in `failed`. */
export async function deleteFromCard(remote, files, { onDeleted, onProgress }) {
  const outcome = { deleted: [], failed: [] };
  // After a fault of the link or the card, the rest would only wait to fail the same way.
  let fault = null;

  async function send(request) {
    const refused = await remote.remove(request);
    const deleted = request.filter((file) => !refused.includes(file));
    outcome.deleted.push(...deleted);
    outcome.failed.push(...failedFor(refused, failure("notDeleted")));
    if (deleted.length > 0) await onDeleted(deleted);
  }

  for (const request of inRequests(files, remote.maxRemoved)) {
    try {
      if (!fault) await send(request);
    } catch (error) {
      fault = error;
    }
    if (fault) outcome.failed.push(...failedFor(request, fault));
    onProgress?.(outcome.deleted.length + outcome.failed.length, files.length);
  }
  return outcome;
}

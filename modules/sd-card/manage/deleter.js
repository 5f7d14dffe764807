import { chunk, difference } from "es-toolkit/array";
import { ignore } from "../../camera-link/index.js";
import { failure, inPlainWords } from "../failures.js";
import { byCard } from "../file.js";

const inRequests = (files, size) =>
  byCard(files).flatMap((onCard) => chunk(onCard, size));

const failedFor = (files, { message }) =>
  files.map((file) => ({ file, message }));

/** Deletes files from one camera's card. Each ends up in `deleted` or in `failed`. */
export function createDeleter(cameraId, view, parts) {
  const { link, slot, indexes, saved, downloads, requireRight } = parts;

  async function forget(deleted) {
    if (deleted.length === 0) return;
    await Promise.allSettled([
      downloads.withdrawFiles(deleted),
      indexes.withLoaded(deleted[0].storageId, (index) =>
        index.remove(deleted),
      ),
    ]);
  }

  async function send(remote, request, findUncopied) {
    const uncopied = (await findUncopied?.(request)) ?? [];
    const asked = difference(request, uncopied);
    const refused = await remote.remove(asked);
    const deleted = difference(asked, refused);
    await forget(deleted);
    return {
      deleted,
      failed: [
        ...failedFor(refused, failure("notDeleted")),
        ...failedFor(uncopied, failure("noCopy")),
      ],
    };
  }

  /** `findUncopied(files)` is asked just before each request, and those it names are left. */
  return async function deleteFiles(files, { onProgress, findUncopied } = {}) {
    requireRight(cameraId, "deleteFiles");
    const remote = slot.overWifi(cameraId);
    const outcome = { deleted: [], failed: [] };
    // After a fault of the link or the card, the rest would only wait to fail the same way.
    let fault = null;

    for (const request of inRequests(files, remote.maxRemoved)) {
      try {
        if (fault) throw fault;
        const { deleted, failed } = await send(remote, request, findUncopied);
        outcome.deleted.push(...deleted);
        outcome.failed.push(...failed);
      } catch (error) {
        fault = inPlainWords(error);
        outcome.failed.push(...failedFor(request, fault));
      }
      onProgress?.(
        outcome.deleted.length + outcome.failed.length,
        files.length,
      );
    }

    await link.refreshStatus().catch(ignore);
    if (fault?.code === "cardChanged") {
      await indexes.doubt(files[0].storageId);
      view.refresh();
    }
    view.showIndex();
    await saved.dropMarks(outcome.deleted);
    return outcome;
  };
}

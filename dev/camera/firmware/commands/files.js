import { randomUUID } from "node:crypto";
import { z } from "zod";
import { idRuns } from "../../card/ids.js";
import { Refusal } from "../refusal.js";
import { contentsOf, entryOf } from "../reports.js";

const MOST_DELETES = 128;
const MOST_ID_RUNS = 5000;

const count = z.int().nonnegative();

function listFiles({ slot, tuning }, parameters) {
  const { fileType, entryCount, startPosition, _afterId, _beforeId } =
    parameters;
  const card = slot.requireCard();
  const within = card.between(_afterId, _beforeId).reverse();
  const matching =
    fileType === "all"
      ? within
      : within.filter(({ type }) => type === fileType);
  const end = startPosition + Math.min(entryCount, tuning.pageSize);
  return {
    entries: matching
      .slice(startPosition, end)
      .map((file) => entryOf(file, slot)),
    totalEntries: matching.length,
    ...contentsOf(card),
  };
}

function listFileIds({ slot }, { afterId }) {
  const card = slot.requireCard();
  const runs = idRuns(card.between(afterId));
  return {
    ranges: runs.slice(0, MOST_ID_RUNS),
    more: runs.length > MOST_ID_RUNS,
    ...contentsOf(card),
  };
}

function deleteFiles({ slot }, { fileUrls }) {
  const card = slot.requireCard();
  const unknown = fileUrls.filter((url) => !slot.find(url));
  if (unknown.length > 0) {
    throw new Refusal("invalidParameterValue", "A file is not on the card.", {
      _fileUrls: unknown,
    });
  }
  const unlocked = fileUrls.map(slot.find).filter((file) => !file.locked);
  card.remove(unlocked.map((file) => file.id));
  return { fileUrls: fileUrls.filter(slot.find) };
}

function format({ slot, capture }, { _storageID }) {
  const card = slot.requireCard(_storageID);
  if (capture.isRecording()) {
    throw new Refusal(
      "disabledCommand",
      "Stop recording before formatting the card.",
    );
  }
  card.wipe();
  return { _storageID: card.storageId };
}

function getPlaybackUrl({ slot, tickets }, { fileUrl }, { pass }) {
  const file = slot.requireFile(fileUrl);
  const ticket = randomUUID();
  tickets.set(ticket, { file, pass });
  return { url: `${entryOf(file, slot).fileUrl}?ticket=${ticket}` };
}

export const fileCommands = {
  "camera.listFiles": {
    role: "viewer",
    link: "wifi",
    parameters: z.strictObject({
      fileType: z.enum(["all", "image", "video"]),
      entryCount: count,
      startPosition: count.default(0),
      maxThumbSize: count.nullish(),
      _afterId: count.optional(),
      _beforeId: count.optional(),
    }),
    run: listFiles,
  },
  "camera._listFileIds": {
    role: "viewer",
    link: "wifi",
    parameters: z.strictObject({ afterId: count.optional() }),
    run: listFileIds,
  },
  "camera._getPlaybackUrl": {
    role: "viewer",
    link: "wifi",
    parameters: z.strictObject({ fileUrl: z.string() }),
    run: getPlaybackUrl,
  },
  "camera.delete": {
    role: "operator",
    link: "wifi",
    parameters: z.strictObject({
      fileUrls: z.array(z.string()).min(1).max(MOST_DELETES),
    }),
    run: deleteFiles,
  },
  "camera._format": {
    role: "operator",
    parameters: z.strictObject({ _storageID: z.string() }),
    run: format,
  },
};

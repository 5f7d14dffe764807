import { groupBy } from "es-toolkit/array";
import { deburr } from "es-toolkit/string";

// The order in which stored rows hold them. Add to the end only.
const STORED_FIELDS = [
  "storageId",
  "id",
  "name",
  "folder",
  "type",
  "sizeBytes",
  "takenAt",
  "width",
  "height",
  "durationSeconds",
];
const USUAL_EXTENSIONS = { photo: "jpg", video: "mp4" };

/** Names repeat, so a file is known by its card, id, size and time. */
export function toFile(storageId, entry) {
  const takenMs = Date.parse(entry.takenAt);
  const key = `${storageId}-${entry.id}-${entry.sizeBytes}-${takenMs}`;
  return { key, storageId, takenMs, ...entry };
}

/** Splits files into one list for each card. */
export const byCard = (files) =>
  Object.values(groupBy(files, ({ storageId }) => storageId));

export const packFile = (file) => STORED_FIELDS.map((field) => file[field]);

export function unpackFile(row) {
  const entry = {};
  STORED_FIELDS.forEach((field, place) => {
    entry[field] = row[place];
  });
  return toFile(entry.storageId, entry);
}

/**
 * Such as Heron-bend_2027-01-07_06-43-10_9f2c41d07a3be856-42-2911204.jpg. Of the
 * name on the card, which may hold anything, only a plain extension is used.
 */
export function nameOnPhone(cameraName, file) {
  const words = deburr(cameraName).match(/[a-z0-9]+/gi) ?? ["Camera"];
  const time = file.takenAt.slice(0, 19).replace("T", "_").replaceAll(":", "-");
  const extension =
    /\.([a-z0-9]{1,5})$/.exec(file.name.toLowerCase())?.[1] ??
    USUAL_EXTENSIONS[file.type];
  return `${words.join("-")}_${time}_${file.storageId}-${file.id}-${file.sizeBytes}.${extension}`;
}

import { z } from "zod";
import { bytes, count, storageId } from "./replies.js";

export const UNKNOWN_TIME = "1970-01-01T00:00:00+00:00";
const OSC_TIME = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d[+-]\d\d:\d\d)$/;
const TYPES = { image: "photo", video: "video" };

const fileId = z.int().positive();
const measure = z.number().positive().nullable().catch(null);

const takenAt = z
  .string()
  .transform((text) => text.replace(OSC_TIME, "$1-$2-$3T$4"))
  .pipe(z.iso.datetime({ offset: true, precision: 0 }))
  .catch(UNKNOWN_TIME);

// Only what identifies a file has to make sense: one odd file must not hide the card.
const entry = z
  .object({
    _fileId: fileId,
    _fileType: z.enum(Object.keys(TYPES)),
    size: bytes,
    name: z.string().min(1).max(255).catch("Unnamed"),
    _folder: z.string().max(1024).catch(""),
    dateTimeZone: takenAt,
    width: measure,
    height: measure,
    _recordTime: measure,
  })
  .transform((listed) => ({
    id: listed._fileId,
    name: listed.name,
    folder: listed._folder,
    type: TYPES[listed._fileType],
    sizeBytes: listed.size,
    takenAt: listed.dateTimeZone,
    width: listed.width,
    height: listed.height,
    durationSeconds: listed._recordTime,
  }));

/** Ids that stray from the bounds or the order could keep a listing going for ever. */
function fallsWithin(entries, afterId, beforeId) {
  return entries.every(
    ({ id }, place) =>
      id > afterId && id < (entries[place - 1]?.id ?? beforeId),
  );
}

const page = z
  .object({
    entries: z.array(entry),
    totalEntries: count,
    _storageID: storageId,
    _fileCount: count,
    _newestFileId: count,
  })
  .refine(({ entries, totalEntries }) => entries.length > 0 || !totalEntries)
  .transform((results) => ({
    entries: results.entries,
    matching: results.totalEntries,
    storageId: results._storageID,
    fileCount: results._fileCount,
    newestFileId: results._newestFileId,
  }));

export const pageResults = (afterId, beforeId = Infinity) =>
  page.refine(({ entries }) => fallsWithin(entries, afterId, beforeId));

export const idResults = (afterId) =>
  z
    .object({
      ranges: z.array(z.tuple([fileId, fileId.gt(afterId)])),
      more: z.boolean(),
      _storageID: storageId,
    })
    .refine(({ ranges, more }) => ranges.length > 0 || !more);

export const deleteResults = z.object({
  fileUrls: z.array(z.string()).default([]),
});

export const playbackResults = z.object({ url: z.string() });

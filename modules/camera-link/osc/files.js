import { difference } from "es-toolkit/array";
import { Failure, withDeadline } from "../../transport/index.js";
import { failure } from "../failures.js";
import { readBlockBody, readPictureBody } from "./fileBodies.js";
import {
  deleteResults,
  idResults,
  pageResults,
  playbackResults,
  UNKNOWN_TIME,
} from "./fileReplies.js";

const PAGE_ENTRIES = 200;
const MAX_DELETED_AT_ONCE = 128;
const IDLE_LIMIT_MS = 10_000;
const ID_IN_URL = /\/files\/[^/]+\/[^/]+\/(\d+)/;

const cardChanged = () =>
  new Failure(
    "cardChanged",
    "The card was changed outside the camera. Check the files, then try again.",
  );

/** Those of `files` whose ids lie in none of the inclusive `ranges`. Both rise. */
function outside(ranges, files) {
  let place = 0;
  return files.filter(({ id }) => {
    while (place < ranges.length && ranges[place][1] < id) place += 1;
    return place === ranges.length || id < ranges[place][0];
  });
}

/** The connected camera's card. */
export function createFiles(wire) {
  // A copy of a card gives the same ids to other files, so the camera checks size and time too.
  function urlOf({ storageId, id, sizeBytes, takenAt, takenMs }) {
    const time = takenAt === UNKNOWN_TIME ? "" : `&time=${takenMs / 1000}`;
    return `/files/${wire.serial}/${storageId}/${id}?size=${sizeBytes}${time}`;
  }

  const overWifi = (name, parameters, options) =>
    wire.command(name, parameters, { ...options, wifiOnly: true });

  /** One page of the files between two ids, newest first. `matching` counts them all. */
  function list({ afterId = 0, beforeId, limit = PAGE_ENTRIES }, options) {
    const parameters = {
      fileType: "all",
      entryCount: limit,
      maxThumbSize: 0,
      _afterId: afterId,
      _beforeId: beforeId,
    };
    const schema = pageResults(afterId, beforeId);
    return overWifi("camera.listFiles", parameters, { ...options, schema });
  }

  /** Those of one card's `files` that are no longer on it. */
  async function findGone(files, options) {
    const rising = [...files].sort((a, b) => a.id - b.id);
    const ranges = [];

    for (let more = rising.length > 0; more;) {
      const afterId = ranges.at(-1)?.[1] ?? rising[0].id - 1;
      const results = await overWifi(
        "camera._listFileIds",
        { afterId },
        { ...options, schema: idResults(afterId) },
      );
      if (results._storageID !== rising[0].storageId)
        throw failure("wrongCard");
      ranges.push(...results.ranges);
      more = results.more;
    }
    return outside(ranges, rising);
  }

  async function removeAllOrNone(files) {
    const { fileUrls } = await overWifi(
      "camera.delete",
      { fileUrls: files.map(urlOf) },
      { once: true, schema: deleteResults },
    );
    const keptIds = fileUrls.map((url) => Number(ID_IN_URL.exec(url)?.[1]));
    return files.filter(({ id }) => keptIds.includes(id));
  }

  /** Deletes files of one card, and resolves with those that the camera kept. */
  async function remove(files) {
    if (files.length === 0) return [];
    try {
      return await removeAllOrNone(files);
    } catch (error) {
      if (error.code !== "invalidParameterValue") throw error;

      // One file that has gone already makes the camera refuse them all.
      const gone = await findGone(files);
      if (gone.length === 0) throw cardChanged();
      return remove(difference(files, gone));
    }
  }

  function readBlock(file, { start, length }, { onBytes, ...options }) {
    const block = { start, length, sizeBytes: file.sizeBytes };
    const headers = { Range: `bytes=${start}-${start + length - 1}` };

    return wire.request(
      urlOf(file),
      { ...options, headers, timeoutMs: IDLE_LIMIT_MS },
      (response, { extend }) =>
        readBlockBody(response, block, (byteCount) => {
          extend();
          onBytes(byteCount);
        }),
    );
  }

  /** Lends a connection to `download`, which must call `extend` while bytes arrive. */
  function readWhole(file, { priority, signal }, download) {
    const start = (deadline) =>
      download({
        ...deadline,
        url: wire.urlFor(urlOf(file)),
        headers: wire.headers(),
      });
    const inTurn = (turn) =>
      withDeadline(IDLE_LIMIT_MS, start, { signal: turn });
    return wire.schedule(priority, inTurn, signal);
  }

  /** `size` is "thumb" or "preview". */
  const readPicture = (file, size, { signal }) =>
    wire.request(
      `${urlOf(file)}&type=${size}`,
      { signal, timeoutMs: IDLE_LIMIT_MS },
      readPictureBody,
    );

  async function playbackUrl(file, { signal }) {
    const { url } = await overWifi(
      "camera._getPlaybackUrl",
      { fileUrl: urlOf(file) },
      { signal, schema: playbackResults },
    );
    return wire.urlFor(url);
  }

  const format = (storageId) =>
    wire.command("camera._format", { _storageID: storageId }, { once: true });

  return {
    list,
    findGone,
    remove,
    readBlock,
    readWhole,
    readPicture,
    playbackUrl,
    format,
    maxRemoved: MAX_DELETED_AT_ONCE,
    connections: () => wire.maxConnections,
  };
}

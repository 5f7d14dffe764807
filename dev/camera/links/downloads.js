import { hash } from "node:crypto";
import parseRange from "range-parser";
import { readBytes, readSmallPicture } from "../card/content.js";
import { contentTypeOf } from "../card/fileTypes.js";
import { admit } from "../firmware/access.js";
import { Refusal } from "../firmware/refusal.js";

const LARGEST_DIGESTED_BYTES = 16 * 2 ** 20;
const CHUNK_BYTES = 2 ** 18;
const UNSATISFIABLE = -1;

async function* chunksOf(file, start, end) {
  for (let from = start; from < end; from += CHUNK_BYTES) {
    yield readBytes(file, from, Math.min(from + CHUNK_BYTES, end));
  }
}

function requestedRange(file, headers, etag) {
  const isCurrent = (headers["if-range"] ?? etag) === etag;
  if (!headers.range || !isCurrent || file.size === 0) return undefined;
  const ranges = parseRange(file.size, headers.range);
  if (ranges === UNSATISFIABLE) {
    throw new Refusal("_badRange", "That range is past the end of the file.");
  }
  return ranges[0];
}

async function partOf(file, { start, end }, { sendsDigest }) {
  const length = end + 1 - start;
  const headers = {
    "Content-Length": length,
    "Content-Range": `bytes ${start}-${end}/${file.size}`,
  };
  if (!sendsDigest || length > LARGEST_DIGESTED_BYTES) {
    return { status: 206, headers, chunks: chunksOf(file, start, end + 1) };
  }
  const bytes = await readBytes(file, start, end + 1);
  headers["Content-Digest"] = `sha-256=:${hash("sha256", bytes, "base64")}:`;
  return { status: 206, headers, chunks: [bytes] };
}

const wholeOf = (file) => ({
  status: 200,
  headers: { "Content-Length": file.size },
  chunks: chunksOf(file, 0, file.size),
});

async function original(file, request, { slot, tuning }) {
  const etag = `"${slot.card.storageId}-${file.id}-${file.size}"`;
  const range =
    tuning.honoursRange && requestedRange(file, request.headers, etag);
  const reply = range ? await partOf(file, range, tuning) : wholeOf(file);
  Object.assign(reply.headers, {
    "Content-Type": contentTypeOf(file.name) ?? "application/octet-stream",
    "Accept-Ranges": tuning.honoursRange ? "bytes" : "none",
    ETag: etag,
  });
  return file.unreadable ? { ...reply, fault: { kind: "cut" } } : reply;
}

async function smallPicture(file, size) {
  const bytes = await readSmallPicture(file, size);
  if (!bytes) throw new Refusal("_noThumbnail", "That file has no picture.");
  const headers = {
    "Content-Type": "image/jpeg",
    "Content-Length": bytes.length,
  };
  return { status: 200, headers, chunks: [bytes] };
}

/** Answers a request named "file", "thumb" or "preview". */
export function download(device, request) {
  const ticket = device.tickets.get(request.query.get("ticket"));
  const pass = request.pass ?? ticket?.pass;
  admit(device.claim, { ...request, pass }, { role: "viewer" });
  const file = device.slot.requireFile(`${request.path}?${request.query}`);
  if (!request.pass && ticket.file !== file) {
    throw new Refusal("_passRequired", "That ticket is for another file.");
  }
  return request.name === "file"
    ? original(file, request, device)
    : smallPicture(file, request.name);
}

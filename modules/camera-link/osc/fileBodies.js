import { Failure } from "../../transport/index.js";
import { failure } from "../failures.js";

const PARTIAL_CONTENT = 206;
const MAX_PICTURE_BYTES = 8e6;
const SHA_256_DIGEST = /sha-256=:([^:]+):/;
const CONTENT_RANGE = /^bytes (\d+)-(\d+)\/(\d+)$/;
const JPEG_START = [0xff, 0xd8];

// `arrayBuffer()` would pass off a cut body as whole on Android, and hide its memory from Hermes.
async function readExactly(response, length, onChunk) {
  const bytes = new Uint8Array(length);
  const reader = response.body.getReader();
  let filled = 0;

  for (;;) {
    const { done, value: chunk } = await reader.read();
    if (done) break;
    if (filled + chunk.length > length) throw failure("garbled");
    bytes.set(chunk, filled);
    filled += chunk.length;
    onChunk(chunk.length);
  }
  if (filled < length) throw failure("linkLost");
  return bytes;
}

function checkRange({ status, headers }, { start, length, sizeBytes }) {
  if (status !== PARTIAL_CONTENT) {
    if (length === sizeBytes) return;
    // Any other length is a stray answer, which says nothing of how ranges are treated.
    const announced = Number(headers.get("Content-Length") ?? sizeBytes);
    if (announced !== sizeBytes) throw failure("garbled");
    throw new Failure("rangeIgnored", "The camera only sends whole files.");
  }

  const range = CONTENT_RANGE.exec(headers.get("Content-Range"));
  if (!range) throw failure("garbled");
  const [first, last, total] = range.slice(1).map(Number);
  if (total !== sizeBytes) throw failure("fileNotFound");
  if (first !== start || last !== start + length - 1) throw failure("garbled");
}

/** `sha256` (in base64) and `version` are null when the camera gives none. */
export async function readBlockBody(response, block, onChunk) {
  checkRange(response, block);
  const digest = SHA_256_DIGEST.exec(response.headers.get("Content-Digest"));
  return {
    bytes: await readExactly(response, block.length, onChunk),
    sha256: digest?.[1] ?? null,
    version: response.headers.get("ETag"),
  };
}

export async function readPictureBody(response, { extend }) {
  const length = Number(response.headers.get("Content-Length"));
  if (!length || length > MAX_PICTURE_BYTES) throw failure("garbled");

  const bytes = await readExactly(response, length, extend);
  const isJpeg = JPEG_START.every((byte, place) => bytes[place] === byte);
  if (!isJpeg) throw failure("garbled");
  return bytes;
}

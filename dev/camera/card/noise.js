import { createCipheriv, hash } from "node:crypto";

const BLOCK_BYTES = 16;

/** Bytes that differ for every file and offset. AES in counter mode can start anywhere. */
export function noiseOf(file, start, end) {
  const key = hash("sha256", `${file.noiseSeed}/${file.id}`, "buffer");
  const counter = Buffer.alloc(BLOCK_BYTES);
  counter.writeUIntBE(Math.floor(start / BLOCK_BYTES), BLOCK_BYTES - 6, 6);
  const leadIn = start % BLOCK_BYTES;
  return createCipheriv("aes-256-ctr", key, counter)
    .update(Buffer.alloc(leadIn + end - start))
    .subarray(leadIn);
}

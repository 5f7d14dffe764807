const BREAKING = ["cut", "stall"];

const write = (response, bytes) =>
  new Promise((resolve) => response.write(bytes, resolve));

function withFlippedByte(chunk, index) {
  if (index < 0 || index >= chunk.length) return chunk;
  const damaged = Buffer.from(chunk);
  damaged[index] ^= 0xff;
  return damaged;
}

/** Writes a reply. A fault strikes after its `afterBytes`, or else halfway. */
export async function sendReply(response, { status, headers, chunks, fault }) {
  const halfway = Math.floor((headers["Content-Length"] ?? 0) / 2);
  let bytesToFault = fault.afterBytes ?? halfway;
  response.writeHead(status, { "Cache-Control": "no-store", ...headers });

  for await (const chunk of chunks) {
    if (response.destroyed) return;
    if (BREAKING.includes(fault.kind) && chunk.length > bytesToFault) {
      await write(response, chunk.subarray(0, bytesToFault));
      if (fault.kind === "cut") response.destroy();
      return;
    }
    const isDamaged = fault.kind === "damage";
    await write(
      response,
      isDamaged ? withFlippedByte(chunk, bytesToFault) : chunk,
    );
    bytesToFault -= chunk.length;
  }
  response.end();
}

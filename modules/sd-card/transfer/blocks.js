import { ignore } from "../../camera-link/index.js";
import { toBase64 } from "../../transport/index.js";
import { failure } from "../failures.js";

// Bounds the memory that one file takes, however large it is and however slow the disk.
const MAX_UNWRITTEN_BLOCKS = 3;

/** Fetches the rest of a file from `offset`: blocks overlap on the link, and are checked and written in order. */
export async function fetchBlocks(job, offset, { pacer, crypto }) {
  const { remote, file, part, priority, onBytes, onStored } = job;
  const controller = new AbortController();
  const { signal } = controller;
  const callOff = () => controller.abort();

  async function fetchChecked(range, order) {
    function count(bytes) {
      if (!signal.aborted) onBytes(bytes);
      order.received(bytes);
    }
    const block = await remote
      .readBlock(file, range, { priority, signal, onBytes: count })
      .finally(order.close);

    const isIntact =
      !block.sha256 ||
      block.sha256 === toBase64(await crypto.sha256(block.bytes));
    if (!isIntact) throw failure("damaged");
    return block;
  }

  async function store(range, order, previousWrite) {
    const arriving = fetchChecked(range, order);
    // Its failure is heard in its turn, once the blocks before it are safe.
    arriving.catch(ignore);
    await previousWrite;
    await part.add(range.start, await arriving);
    onStored(range.start + range.length);
  }

  const writes = [];

  async function orderAll() {
    for (let start = offset; start < file.sizeBytes;) {
      if (writes.length === MAX_UNWRITTEN_BLOCKS) await writes.shift();
      const bytesLeft = file.sizeBytes - start;
      const length = pacer.blockLength(bytesLeft, remote.connections());
      const order = await pacer.order(length, signal);

      const write = store({ start, length }, order, writes.at(-1));
      write.catch(callOff);
      writes.push(write);
      start += length;
    }
  }

  if (job.signal?.aborted) callOff();
  job.signal?.addEventListener("abort", callOff);
  try {
    // The last write fails with the first fault, which says more than "aborted".
    await orderAll().finally(() => writes.at(-1));
  } finally {
    job.signal?.removeEventListener("abort", callOff);
  }
}

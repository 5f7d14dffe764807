import { chunk } from "es-toolkit/array";
import pLimit from "p-limit";
import { sleep } from "../../transport/index.js";
import { failure } from "../failures.js";
import { loadOnce } from "../timing.js";

const FORMAT = 1;
const CHANGES_PER_LINE = 500;
const CHANGES_BETWEEN_FRAMES = 2000;
const TOLERATED_STALE_CHANGES = 1000;

const asItIs = (value) => value;

function changesIn(line) {
  let record;
  try {
    record = JSON.parse(line);
  } catch {
    // A kill cut this line short, so nobody was ever told that it was stored.
    return [];
  }
  if (record.format > FORMAT) throw failure("newerFormat");
  return record.changes;
}

/**
 * A Map kept in a file of appended lines, so a change costs the same however
 * much is stored. A change shows in `entries` at once and resolves when it is
 * on disk; one that could not be written goes with the next.
 */
export function createJournal(files, path, codec = {}) {
  const { pack = asItIs, unpack = asItIs } = codec;
  const sparePath = `${path}.new`;
  const entries = new Map();
  const inOrder = pLimit(1);
  let unwritten = "";

  function apply(key, value) {
    if (value === null) entries.delete(key);
    else entries.set(key, value);
  }

  // The break comes first, to part a new line from a torn one.
  function toLines(changes) {
    const packed = changes.map(([key, value]) => [key, value && pack(value)]);
    return chunk(packed, CHANGES_PER_LINE)
      .map((part) => `\n${JSON.stringify({ format: FORMAT, changes: part })}`)
      .join("");
  }

  async function compact() {
    try {
      await files.write(sparePath, toLines([...entries]));
    } catch {
      // A full phone must still open what it has.
      return files.remove(sparePath);
    }
    await files.move(sparePath, path);
  }

  // A phone replaces a file in two steps, and a kill between them leaves only the spare.
  async function readLines() {
    const text = await files.readText(path);
    if (text !== null) return text.split("\n").filter(Boolean);
    if ((await files.size(sparePath)) === null) return [];
    await files.move(sparePath, path);
    return readLines();
  }

  async function read() {
    let changeCount = 0;
    for (const line of await readLines()) {
      for (const [key, value] of changesIn(line)) {
        apply(key, value && unpack(value));
        changeCount += 1;
        if (changeCount % CHANGES_BETWEEN_FRAMES === 0) await sleep(0);
      }
    }
    if (changeCount > 2 * entries.size + TOLERATED_STALE_CHANGES) {
      await compact();
    }
  }

  async function writeOut() {
    const lines = unwritten;
    if (!lines) return;
    unwritten = "";
    try {
      await files.append(path, lines);
    } catch (error) {
      unwritten = lines + unwritten;
      throw error;
    }
  }

  const flush = () => inOrder(writeOut);

  /** Takes `[key, value]` pairs, where null deletes. */
  function change(changes) {
    for (const [key, value] of changes) apply(key, value);
    unwritten += toLines(changes);
    return flush();
  }

  function clear() {
    entries.clear();
    return inOrder(async () => {
      unwritten = toLines([...entries]);
      await files.remove(sparePath);
      await files.remove(path);
    });
  }

  return {
    entries,
    load: loadOnce(() => inOrder(read)),
    change,
    set: (key, value) => change([[key, value]]),
    remove: (keys) =>
      change(keys.filter((key) => entries.has(key)).map((key) => [key, null])),
    clear,
    flush,
  };
}

import { ignore } from "../../camera-link/index.js";
import { loadOnce } from "../timing.js";
import { createJournal } from "./journal.js";

/** A folder of files that can be fetched again. `trim` drops those unused for longest. */
export function createCache({ files, folder, maxBytes, onChange }) {
  const journal = createJournal(files, `${folder}/contents.jsonl`);
  const { entries } = journal;
  const uris = new Map();
  let totalBytes = 0;

  const pathOf = (key) => `${folder}/${entries.get(key).name}`;

  function count(bytes) {
    totalBytes += bytes;
    onChange();
  }

  const load = loadOnce(async () => {
    await journal.load();
    for (const { bytes } of entries.values()) totalBytes += bytes;
    onChange();
  });

  async function drop(key) {
    if (!entries.has(key)) return;
    const path = pathOf(key);
    count(-entries.get(key).bytes);
    uris.delete(key);
    await Promise.all([
      files.remove(path),
      journal.remove([key]).catch(ignore),
    ]);
  }

  async function markUsed(key, entry) {
    count(entry.bytes - (entries.get(key)?.bytes ?? 0));
    const toTheEnd = [
      [key, null],
      [key, entry],
    ];
    journal.change(toTheEnd).catch(ignore);
    const path = pathOf(key);
    const uri = await files.uri(path);
    if (entries.has(key)) uris.set(key, uri);
    return { path, uri };
  }

  /** `{path, uri}`, or null. The phone may empty a cache folder whenever it likes. */
  async function find(key) {
    await load();
    const entry = entries.get(key);
    if (!entry) return null;
    if ((await files.size(pathOf(key))) === entry.bytes) {
      return markUsed(key, entry);
    }
    await drop(key);
    return null;
  }

  /** `entry` is `{name, bytes, cameraId}`, and `fill(path)` puts the file in place. */
  async function add(key, entry, fill) {
    await load();
    await fill(`${folder}/${entry.name}`);
    return markUsed(key, entry);
  }

  async function trim(spared = new Set()) {
    await load();
    for (const key of entries.keys()) {
      if (totalBytes <= maxBytes) return;
      if (!spared.has(key)) await drop(key);
    }
  }

  async function forgetCamera(cameraId) {
    await load();
    for (const [key, entry] of entries) {
      if (entry.cameraId === cameraId) await drop(key);
    }
  }

  async function clear() {
    await load();
    uris.clear();
    count(-totalBytes);
    await Promise.all([journal.clear(), files.removeFolder(folder)]);
  }

  return {
    flush: journal.flush,
    find,
    add,
    trim,
    forgetCamera,
    clear,
    peek: (key) => uris.get(key) ?? null,
    forgetPeeks: () => uris.clear(),
    totalBytes: () => totalBytes,
  };
}

// A module loader hook that takes one guard out of the server as it is loaded,
// to show that the simulation would notice.
import assert from "node:assert/strict";

const GUARDS = {
  lock: {
    file: "server/store/locks.js",
    from: "lock: NO_KEY_UPDATE",
    to: 'lock: kind !== "camera" && NO_KEY_UPDATE',
  },
  receipts: {
    file: "server/sync/push.js",
    from: 'world.put("receipt"',
    to: 'false && world.put("receipt"',
  },
};

export function flagsToRunWithout(name) {
  const hook = JSON.stringify(import.meta.url);
  const script = `import { register } from "node:module"; register(${hook}, { data: "${name}" });`;
  return ["--import", `data:text/javascript,${encodeURIComponent(script)}`];
}

let guard;

export function initialize(name) {
  guard = GUARDS[name];
}

export async function load(url, context, nextLoad) {
  const loaded = await nextLoad(url, context);
  if (!url.endsWith(guard.file)) return loaded;

  const source = String(loaded.source);
  assert.ok(source.includes(guard.from), `${guard.file} has changed`);
  return { ...loaded, source: source.replace(guard.from, () => guard.to) };
}

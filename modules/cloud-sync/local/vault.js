import pLimit from "p-limit";
import { decode, encode } from "./format.js";

// Some versions of iOS refuse a secret over 2 KB.
const NAMES_PER_PAGE = 25;

/**
 * Small values in the secure store, under one scope. That store cannot list
 * its keys and can outlive the app, so the vault keeps their names in it too.
 */
export function createVault(secrets, scope) {
  const inTurn = pLimit(1);
  const keyOf = (name) => `${scope}.${name}`;
  const pageName = (number) => `names.${number}`;
  let listed = null;

  const get = async (name) => decode(await secrets.get(keyOf(name)), name);
  const write = (name, value) => secrets.set(keyOf(name), encode(value));
  const remove = (name) => secrets.remove(keyOf(name));

  async function readNames(number = 0) {
    const page = (await get(pageName(number))) ?? [];
    if (page.length < NAMES_PER_PAGE) return page;
    return [...page, ...(await readNames(number + 1))];
  }

  async function listedNames() {
    listed ??= new Set(await readNames());
    return listed;
  }

  async function addNames(names) {
    const known = await listedNames();
    if (names.every((name) => known.has(name))) return;

    const all = [...new Set([...known, ...names])];
    const openPage = Math.floor(known.size / NAMES_PER_PAGE);
    for (let page = openPage; page * NAMES_PER_PAGE < all.length; page++) {
      const start = page * NAMES_PER_PAGE;
      await write(pageName(page), all.slice(start, start + NAMES_PER_PAGE));
    }
    listed = new Set(all);
  }

  async function setAll(entries) {
    await inTurn(() => addNames(entries.map(([name]) => name)));
    await Promise.all(entries.map(([name, value]) => write(name, value)));
  }

  async function erase() {
    const names = await readNames();
    await Promise.all(names.map(remove));
    // Backwards, so that an interrupted erase leaves a list that can be read.
    const lastPage = Math.floor(names.length / NAMES_PER_PAGE);
    for (let page = lastPage; page >= 0; page--) await remove(pageName(page));
    listed = null;
  }

  return {
    get,
    set: (name, value) => setAll([[name, value]]),
    setAll,
    remove,
    /** Every name that was ever set, including any removed since. */
    names: () => inTurn(listedNames),
    erase: () => inTurn(erase),
  };
}

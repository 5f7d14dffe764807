import createSecrets from "../../dev/stand-ins/secrets.js";
import createStorage from "../../dev/stand-ins/storage.js";

/**
 * A phone's two stores, on which the app can be killed between any two writes,
 * also within a `multiSet`, as on iOS. A dead app writes nothing more.
 */
export function createDisk() {
  let writesLeft = Infinity;

  function mortalMap() {
    const map = new Map();
    const write =
      (method) =>
      (...args) => {
        if (writesLeft-- <= 0) throw new Error("The app was killed");
        map[method](...args);
      };
    return {
      get: (key) => map.get(key),
      keys: () => map.keys(),
      set: write("set"),
      delete: write("delete"),
    };
  }

  return {
    storage: createStorage(mortalMap()),
    secrets: createSecrets(mortalMap()),
    isDead: () => writesLeft < 0,
    killAfter(writes) {
      writesLeft = Math.min(writesLeft, writes);
    },
    revive() {
      writesLeft = Infinity;
    },
  };
}

import { mapValues } from "es-toolkit/object";
import { abortedFailure } from "../../transport/index.js";

/** The phone's files behind a door, so that nothing is written once an account is erased. */
export function closable(files) {
  const underWay = new Set();
  let isClosed = false;

  const guard =
    (operation) =>
    async (...args) => {
      if (isClosed) throw abortedFailure();
      const outcome = operation(...args);
      underWay.add(outcome);
      return outcome.finally(() => underWay.delete(outcome));
    };

  async function close() {
    isClosed = true;
    await Promise.allSettled(underWay);
  }

  return { ...mapValues(files, guard), close };
}

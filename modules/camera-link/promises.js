import { withDeadline } from "../transport/index.js";
import { ignore } from "./failures.js";

/** For work that is worth a short wait, and whose failure changes nothing. */
export const tryFor = (limitMs, work, options) =>
  withDeadline(limitMs, work, options).catch(ignore);

/** `Promise.withResolvers`, which Node 20 lacks. */
export function deferred() {
  const parts = {};
  parts.promise = new Promise((resolve, reject) => {
    Object.assign(parts, { resolve, reject });
  });
  return parts;
}

/** A call made while `work` is running shares its outcome. */
export function shared(work) {
  let running = null;
  return () => {
    running ??= work().finally(() => {
      running = null;
    });
    return running;
  };
}

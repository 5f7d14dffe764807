const LOGGED_REQUESTS = 10_000;

/** Logs what reaches a camera, and says which planned fault befalls it. */
export function createFaults() {
  const planned = new Set();
  const log = [];

  function take(link, ...names) {
    for (const fault of planned) {
      if (!names.includes(fault.on) || (fault.link ?? link) !== link) continue;
      fault.seen += 1;
      if (fault.seen <= fault.skip) continue;
      if (fault.seen >= fault.skip + fault.times) planned.delete(fault);
      fault.run?.();
      return fault;
    }
    return { kind: "none", delayMs: 0 };
  }

  return {
    log,
    add(plan) {
      const fault = { times: 1, skip: 0, delayMs: 0, ...plan, seen: 0 };
      planned.add(fault);
      return () => planned.delete(fault);
    },
    list: () => [...planned],
    clear: () => planned.clear(),
    atRadioStep: (link, step) => take(link, step),
    atRequest(link, name) {
      if (log.push({ link, name }) > LOGGED_REQUESTS) log.shift();
      return take(link, name, "request");
    },
  };
}

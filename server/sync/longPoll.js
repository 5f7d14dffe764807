import { SECOND } from "../durations.js";
import { pullPage } from "./pull.js";

/**
 * Pulls, and if nothing is new waits until something is, the time is up, the
 * caller hangs up or the server stops. It holds no database connection meanwhile.
 */
export async function longPoll(
  services,
  session,
  { wait, ...range },
  response,
) {
  const watch = services.store.wakeups.watch(session.userId);
  // The caller may have hung up while its session was being checked.
  let hasGivenUp = wait === 0 || response.closed;
  const mayWait = () => !hasGivenUp && !services.stopping.aborted;
  function giveUp() {
    hasGivenUp = true;
    watch.wake();
  }
  const timer = setTimeout(giveUp, wait * SECOND);
  response.once("close", giveUp);

  try {
    let page = await pullPage(services, session, range);
    while (page.cursor === range.since && mayWait()) {
      await watch.woken();
      if (mayWait()) page = await pullPage(services, session, range);
    }
    return page;
  } finally {
    clearTimeout(timer);
    watch.stop();
  }
}

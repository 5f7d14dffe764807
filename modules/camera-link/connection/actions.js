import { ignore } from "../failures.js";
import { shared } from "../promises.js";
import { awaitWifi } from "../wifi/awaitWifi.js";
import { toCameraWifi } from "../wifi/details.js";

/** What the user can have a session's camera do. */
export function createActions(session) {
  const { control, signal } = session;

  // A refusal is often news as well, such as a card that has filled up.
  async function withFreshStatus(work) {
    const refresh = () => session.refreshStatus().catch(ignore);
    try {
      await work();
    } catch (error) {
      if (error.refused) await refresh();
      throw error;
    }
    await refresh();
  }

  const capture = (command) =>
    shared(() => withFreshStatus(() => command({ signal })));

  async function changeWifi(details) {
    await session.needBluetooth();
    await session.dropWifi();
    await withFreshStatus(async () => {
      const report = await control.setWifi(toCameraWifi(details), { signal });
      if (report.mode === "network") await awaitWifi(control, report, signal);
    });
  }

  async function clearClaim() {
    try {
      await control.unclaim({ signal });
    } catch (error) {
      // The answer to a repeat, when the first try worked but its reply was lost.
      if (error.code !== "passInvalid") throw error;
    }
  }

  return {
    takePhoto: capture(control.takePhoto),
    startRecording: capture(control.startRecording),
    stopRecording: capture(control.stopRecording),
    changeWifi,
    clearClaim,
  };
}

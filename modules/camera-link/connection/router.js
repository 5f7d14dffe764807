import { failure, ignore } from "../failures.js";

// One whole file can fill a camera's only connection for minutes.
const PATIENCE_MS = 3000;
const MAX_WAITS = 6;

/** Sends each message by whichever of a camera's two links suits it. */
export function createRouter({ bluetooth, wifi }) {
  function wifiChannel() {
    const channel = wifi.channel();
    if (!channel) throw failure("wifiNeeded");
    return channel;
  }

  // Bluetooth also carries what would queue behind downloads or has just failed on WiFi.
  function chooseChannel({ bluetoothOnly, isRetry, signal }) {
    const overWifi = wifi.channel();
    if (bluetoothOnly || !overWifi) return bluetooth.whenUp(signal);

    const avoidsWifi = isRetry || !overWifi.hasFreeSlot();
    return (avoidsWifi && bluetooth.channel()) || overWifi;
  }

  /** A message that WiFi keeps waiting sends for Bluetooth, and takes the first that is free. */
  async function send(message, options) {
    if (options.wifiOnly) return wifiChannel().send(message, options);

    const impatient = { ...options, patienceMs: PATIENCE_MS };
    for (let waits = 1; ; waits += 1) {
      const channel = await chooseChannel(options);
      try {
        return await channel.send(message, impatient);
      } catch (error) {
        if (error.code !== "wifiBusy" || waits === MAX_WAITS) throw error;
      }
      if (waits === 1) bluetooth.need().catch(ignore);
    }
  }

  return { send, wifiChannel };
}

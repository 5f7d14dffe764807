import { failure } from "../failures.js";
import { createCaller } from "./caller.js";
import { refusal } from "./replies.js";

/**
 * Everything that is said to the connected camera goes through here, and takes
 * whichever of its two links suits it.
 */
export function createWire({ serial, bluetooth, wifi, pass, crypto }) {
  function wifiChannel() {
    const channel = wifi.channel();
    if (!channel) throw failure("wifiNeeded");
    return channel;
  }

  // Bluetooth also carries what would queue behind downloads or has just failed on WiFi.
  function route({ wifiOnly, bluetoothOnly, isRetry, signal }) {
    if (wifiOnly) return wifiChannel();

    const overWifi = wifi.channel();
    if (bluetoothOnly || !overWifi) return bluetooth.whenUp(signal);

    const avoidsWifi = isRetry || !overWifi.hasFreeSlot();
    return (avoidsWifi && bluetooth.channel()) || overWifi;
  }

  async function send(message, options) {
    const channel = await route(options);
    return channel.send({ ...message, pass: pass.current() }, options);
  }

  async function request(url, options, consume) {
    async function check(response, deadline) {
      if (!response.ok) throw refusal(response.status, await response.json());
      return consume(response, deadline);
    }
    return wifiChannel().get(url, { ...options, pass: pass.current() }, check);
  }

  const caller = createCaller(send, { crypto });

  return {
    serial,
    call: pass.renewing(caller.call),
    command: pass.renewing(caller.command),
    request: pass.renewing(request),
    schedule: async (...args) => wifiChannel().schedule(...args),
    urlFor: (url) => wifiChannel().urlFor(url),
    headers: () => wifiChannel().headersFor(pass.current()),
    get origin() {
      return wifi.channel()?.origin ?? null;
    },
    get maxConnections() {
      return wifi.channel()?.maxConnections ?? 1;
    },
  };
}

import { createCaller } from "./caller.js";
import { refusal } from "./replies.js";

/** Everything that is said to the connected camera goes through here, with our pass. */
export function createWire({ serial, router, wifi, pass, crypto }) {
  const { wifiChannel } = router;

  const send = (message, options) =>
    router.send({ ...message, pass: pass.current() }, options);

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

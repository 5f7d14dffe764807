import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

/** A TCP relay to a local service, which a test can unplug to stage an outage. */
export async function startCable(serviceUrl, defaultPort) {
  const url = new URL(serviceUrl);
  const service = {
    host: url.hostname,
    port: url.port || defaultPort,
    noDelay: true,
  };
  const sockets = new Set();
  let isPluggedIn = true;

  const relay = createServer({ noDelay: true }, (socket) => {
    if (!isPluggedIn) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(service), socket, () => sockets.delete(socket));
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  url.host = `127.0.0.1:${relay.address().port}`;

  function unplug() {
    isPluggedIn = false;
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: url.href,
    unplug,
    plugIn() {
      isPluggedIn = true;
    },
    close() {
      unplug();
      relay.close();
    },
  };
}

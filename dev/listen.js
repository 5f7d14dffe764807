import { once } from "node:events";
import { createServer } from "node:http";

/** Serves a request handler on loopback; port 0 takes any free one. */
export async function listenOnLoopback(handler, port = 0) {
  const server = createServer(handler).listen(port, "127.0.0.1");
  await once(server, "listening");
  return {
    server,
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}

/** Pages on this machine. Other sites open in the browser may not call the dev services. */
export const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

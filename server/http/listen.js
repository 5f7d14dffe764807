import { once } from "node:events";
import { createServer } from "node:http";
import { format } from "node:url";
import { SECOND } from "../durations.js";
import { SetupError } from "../settings.js";

// Longer than a proxy's usual 60 s, so it never reuses a connection that we are closing.
const KEEP_ALIVE = 65 * SECOND;
const GRACE = 10 * SECOND;
const SWEEP_MS = 20;
// Every phone comes back at once after a restart.
const BACKLOG = 4096;

export async function listen(app, { host, port }) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE }, app);
  try {
    await once(server.listen({ host, port, backlog: BACKLOG }), "listening");
  } catch (cause) {
    throw new SetupError(
      `Can't listen on ${host}:${port} (${cause.code}). Check HOST and PORT.`,
      { cause },
    );
  }

  return {
    url: format({
      protocol: "http",
      hostname: host,
      port: server.address().port,
    }),
    /** Takes no more requests, and gives those under way time to finish. */
    async close() {
      const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_MS);
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE);
      await once(server.close(), "close");
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}

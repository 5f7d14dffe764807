import { join } from "node:path";
import { readSettings, startServer } from "../server/index.js";
import { startFarm } from "./camera/index.js";
import { startMailInbox } from "./mailInbox.js";
import { startPushRelay } from "./pushRelay.js";
import { serverEnv } from "./serverEnv.js";
import { startWorkbench } from "./workbench/service.js";

/**
 * Everything that the app talks to, on loopback: the real server, a mail inbox,
 * simulated cameras and the workbench. A port that is not given is any free one.
 */
export async function startStack({ databaseUrl, dataDir, appUrl, ports = {} }) {
  const inbox = await startMailInbox();
  const server = await startServer(
    readSettings({
      ...serverEnv({ databaseUrl, smtpUrl: inbox.url }),
      PORT: String(ports.api ?? 0),
      CORS_ORIGINS: `${appUrl},${appUrl.replace("localhost", "127.0.0.1")}`,
      INVITE_LINK: `${appUrl}/invitations`,
    }),
  );
  const farm = await startFarm({
    cameras: [],
    dataDir: join(dataDir, "cameras"),
    port: ports.air,
  });
  const config = { appUrl, apiUrl: server.url, airUrl: farm.airUrl };
  const workbench = await startWorkbench({
    port: ports.workbench,
    config,
    inbox,
    farm,
    dataDir,
  });
  const pushRelay = await startPushRelay(databaseUrl, workbench.phones);

  return {
    ...config,
    workbenchUrl: workbench.url,
    phones: workbench.phones,
    databaseUrl,
    dataDir,
    server,
    inbox,
    farm,
    async close() {
      await pushRelay.close();
      await Promise.all([workbench.close(), farm.close(), server.close()]);
      await inbox.close();
    },
  };
}

import { runCommand } from "./commands/run.js";
import { createLog } from "./log.js";
import { startServer } from "./start.js";

await runCommand(async (settings) => {
  // Sequelize reports a failed commit or rollback here, and has no setting for it.
  const log = createLog(settings.logLevel);
  console.warn = (message) => log.warn(message);

  const server = await startServer(settings);
  process.once("SIGTERM", server.close).once("SIGINT", server.close);
});

import { runCommand } from "./commands/run.js";
import { startServer } from "./start.js";

await runCommand(async (settings) => {
  const server = await startServer(settings);
  process.once("SIGTERM", server.close).once("SIGINT", server.close);
});

import { once } from "node:events";
import { join, resolve } from "node:path";
import { parseArgs } from "node:util";
import { databaseUrl } from "./database.js";
import { spawnExpo } from "./expoCli.js";
import { checkCardFolder, checkDatabase, checkPorts } from "./preflight.js";
import { seed } from "./seed/index.js";
import { startStack } from "./stack.js";

async function readOptions() {
  const { values } = parseArgs({
    options: {
      port: { type: "string", default: "8081" },
      card: { type: "string" },
    },
  });
  const app = Number(values.port);
  const ports = { app, workbench: app + 1, api: app + 2, air: app + 3 };
  const cardDir = values.card && resolve(values.card);

  if (cardDir) checkCardFolder(cardDir);
  await checkPorts(Object.values(ports));
  await checkDatabase(databaseUrl);
  return { ports, cardDir };
}

function welcome({ appUrl, workbenchUrl, apiUrl }, logins) {
  console.log(`
Gloaming   ${appUrl}
Workbench  ${workbenchUrl}  (pairing codes, mail, switches)
API        ${apiUrl}

Test logins`);
  for (const { email, password } of logins) {
    console.log(`  ${email.padEnd(24)} ${password}`);
  }
  console.log("\nCtrl-C stops everything.\n");
}

const { ports, cardDir } = await readOptions().catch((error) => {
  console.error(error.message);
  process.exit(1);
});

const stack = await startStack({
  databaseUrl,
  dataDir: join(import.meta.dirname, ".data"),
  appUrl: `http://localhost:${ports.app}`,
  ports,
});
const { logins } = await seed(stack, { cardDir });

const bundler = spawnExpo(
  ["start", "dev", "--web", "--localhost", "--port", String(ports.app)],
  {
    env: { BROWSER: "none", EXPO_PUBLIC_WORKBENCH_URL: stack.workbenchUrl },
    stdio: ["ignore", "inherit", "inherit"],
  },
);
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
  process.on(signal, () => bundler.kill());
}
welcome(stack, logins);

const [exitCode] = await once(bundler, "exit");
await stack.close();
process.exit(exitCode ?? 0);

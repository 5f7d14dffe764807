import { statSync } from "node:fs";
import { createDatabaseIfMissing } from "./database.js";
import { listenOnLoopback } from "./listen.js";

/** Each check throws one line that says what to do. */
export async function checkPorts(ports) {
  if (
    !ports.every((port) => Number.isInteger(port) && port > 0 && port < 2 ** 16)
  ) {
    throw new Error("--port takes a port number, such as 9081.");
  }
  for (const port of ports) {
    const probe = await listenOnLoopback(undefined, port).catch(() => {
      throw new Error(
        `Port ${port} is not free. Stop what uses it, or choose others: npm run dev -- --port 9081`,
      );
    });
    await probe.close();
  }
}

export async function checkDatabase(url) {
  if (!/^postgres(ql)?:\/\/[^/]*\/[^?]/.test(url) || !URL.canParse(url)) {
    throw new Error(
      "DATABASE_URL must look like postgres://user:password@localhost:5432/gloaming",
    );
  }
  try {
    await createDatabaseIfMissing(url);
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL at ${new URL(url).host} (${error.message || error.code}). Start it, or set DATABASE_URL=postgres://user:password@host:5432/gloaming for a user who may create databases.`,
    );
  }
}

export function checkCardFolder(folder) {
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(
      `${folder} is not a folder. Give --card the top folder of an SD card.`,
    );
  }
}

import { createLog } from "../log.js";
import { readSettings, SetupError } from "../settings.js";
import { openStore } from "../store/index.js";

/** Runs a command on the environment's settings. An operator's mistake gets a message, not a stack. */
export async function runCommand(command) {
  try {
    await command(readSettings(process.env));
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}

/** Runs an operator's command on the database, and prints what it answers. */
export const runOnStore = (command) =>
  runCommand(async ({ databaseUrl }) => {
    const store = await openStore(databaseUrl, createLog("error"));
    try {
      console.log(await command(store));
    } finally {
      await store.close();
    }
  });

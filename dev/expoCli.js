import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { text } from "node:stream/consumers";

export const ROOT = join(import.meta.dirname, "..");

const OFF_THE_NETWORK = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_UNSTABLE_BONJOUR: "0",
};

export function spawnExpo(args, { env, ...options } = {}) {
  const cli = join(ROOT, "node_modules/expo/bin/cli");
  return spawn(process.execPath, [cli, ...args], {
    cwd: ROOT,
    env: { ...process.env, ...OFF_THE_NETWORK, ...env },
    ...options,
  });
}

/** Runs an Expo command to its end, and throws its output if it fails. */
export async function runExpo(args, options) {
  const expo = spawnExpo(args, options);
  const [[exitCode], ...output] = await Promise.all([
    once(expo, "exit"),
    text(expo.stdout),
    text(expo.stderr),
  ]);
  if (exitCode !== 0) throw new Error(output.join("\n"));
}

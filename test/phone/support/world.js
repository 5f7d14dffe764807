import { fork } from "node:child_process";
import { once } from "node:events";

/**
 * The real server with one account, and one simulated camera nearby. They run
 * in a process of their own, because this one has the globals of a phone.
 */
export async function startWorld(cameraOptions) {
  const child = fork(require.resolve("./worldProcess"), [
    JSON.stringify(cameraOptions),
  ]);
  const exited = once(child, "exit");
  const [world] = await Promise.race([once(child, "message"), exited]);
  if (!world?.apiUrl) throw new Error("The server did not start.");

  return {
    ...world,
    async close() {
      child.disconnect();
      await exited;
    },
  };
}

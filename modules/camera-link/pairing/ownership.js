import { withDeadline } from "../../transport/index.js";
import { failure } from "../failures.js";

const SERVER_LIMIT_MS = 6000;

export function findBySerial(cloud, serial) {
  const cameras = [...cloud.store.getState().rows.camera.values()];
  return cameras.find((camera) => camera.serial === serial) ?? null;
}

/**
 * Decides, before anything on the camera is changed, how this account may have
 * it: `keep` the claim that it holds a pass for, `resume` one that this phone
 * began, or `begin` a new one. Throws if it may not have it at all.
 */
export async function planClaim({ cloud, signal }, camera) {
  const { serial, claim, claimNumber } = camera;

  async function unlessOffline(call) {
    try {
      return await withDeadline(SERVER_LIMIT_MS, call, { signal });
    } catch (error) {
      if (signal.aborted) throw error;
      return null;
    }
  }

  async function findOwnPass() {
    const record = findBySerial(cloud, serial);
    const isThisClaim = claim !== "none" && record?.claimNumber === claimNumber;
    return isThisClaim ? cloud.passFor(record.id) : null;
  }

  const askServer = () =>
    unlessOffline(() => cloud.lookUpSerial(serial, claimNumber));

  let verdict = await askServer();
  const mayBeBehind = verdict?.state === "yours" || findBySerial(cloud, serial);
  if (verdict && mayBeBehind) {
    await unlessOffline(() => cloud.syncNow());
    verdict = (await askServer()) ?? verdict;
  }

  const record = findBySerial(cloud, serial);
  if (
    verdict?.state === "taken" ||
    (record && record.ownerId !== cloud.userId)
  ) {
    throw failure("serialTaken");
  }
  if (claim === "none") return { action: "begin" };
  if (verdict?.release) return { action: "begin", release: verdict.release };

  const pass = await findOwnPass();
  if (pass) return { action: "keep", pass };
  if (claim === "yours") return { action: "resume" };
  throw failure(verdict ? "alreadyClaimed" : "ownerUnknown");
}

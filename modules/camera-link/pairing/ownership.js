import { failure } from "../failures.js";
import { tryFor } from "../promises.js";

const SERVER_LIMIT_MS = 6000;

export function findBySerial(cloud, serial) {
  const cameras = [...cloud.store.getState().rows.camera.values()];
  return cameras.find((camera) => camera.serial === serial) ?? null;
}

/** The server's word on whose camera this is, or nothing while it is out of reach. */
async function askServer({ cloud, signal }, { serial, claimNumber }) {
  const unlessOffline = (call) => tryFor(SERVER_LIMIT_MS, call, { signal });
  const lookUp = () =>
    unlessOffline(() => cloud.lookUpSerial(serial, claimNumber));

  const verdict = await lookUp();
  const wasNeverPaired = claimNumber === 0;
  if (!verdict || wasNeverPaired) return verdict;

  // Either side may not have heard yet of the camera's last pairing or removal.
  await unlessOffline(() => cloud.syncNow());
  return (await lookUp()) ?? verdict;
}

/**
 * Decides, before anything on the camera is changed, how this account may have
 * it: `keep` the claim that it holds a pass for, `resume` one that this phone
 * began, or `begin` a new one. Throws if it may not have it at all.
 */
export async function planClaim({ cloud, signal }, camera) {
  const { serial, claim, claimNumber } = camera;
  const verdict = await askServer({ cloud, signal }, camera);

  const record = findBySerial(cloud, serial);
  const isSharedWithUs = record && record.ownerId !== cloud.userId;
  if (verdict?.state === "taken" || isSharedWithUs)
    throw failure("serialTaken");
  if (claim === "none") return { action: "begin" };
  if (verdict?.release) return { action: "begin", release: verdict.release };

  const isOurClaim = record?.claimNumber === claimNumber;
  const pass = isOurClaim && (await cloud.passFor(record.id));
  if (pass) return { action: "keep", pass };
  if (claim === "yours") return { action: "resume" };
  throw failure(verdict ? "alreadyClaimed" : "ownerUnknown");
}

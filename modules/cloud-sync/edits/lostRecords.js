import { toEntry } from "./entries.js";

/** The camera itself would ignore an older claim, or a list that lacks revocations. */
const hasLostGround = (survivor, { claimNumber, revocationList }) =>
  survivor.claimNumber < claimNumber ||
  (revocationList !== null && survivor.revocationList !== revocationList);

/**
 * The entries that give a restored server back the user's own sites, cameras
 * and placements. `held` is what the phone had, `served` what the server has now.
 */
export async function entriesForLostRecords(
  { held, served },
  { keyring, session, newEditId, now },
) {
  const own = (kind, field) =>
    [...held[kind].values()].filter((row) => row[field] === session.userId);
  const isLost = (kind, id) => !served[kind].get(id);

  function entry(type, recordId, fields, baseVersion) {
    const edit = { id: newEditId(), type, recordId, fields, baseVersion };
    return { ...toEntry(edit, held, now()), resent: true };
  }
  const addAgain = (kind, row) =>
    entry(`${kind}.add`, row.id, { ...row, resent: true });
  const addLost = (kind, ownerField) =>
    own(kind, ownerField)
      .filter(({ id }) => isLost(kind, id))
      .map((row) => addAgain(kind, row));

  const membershipIds = new Map(
    own("membership", "userId").map(({ cameraId, id }) => [cameraId, id]),
  );

  async function entriesForCamera(camera) {
    const { id, siteId } = camera;
    const survivor = served.camera.get(id);
    const entries = [];
    if (!survivor || hasLostGround(survivor, camera)) {
      const { sealedSecret } = (await keyring.getPass(id)) ?? {};
      const membershipId = membershipIds.get(id);
      entries.push(
        addAgain("camera", { ...camera, membershipId, sealedSecret }),
      );
    }
    if (survivor && siteId && isLost("site", siteId)) {
      entries.push(entry("camera.update", id, { siteId }, survivor.version));
    }
    return entries;
  }

  const cameras = await Promise.all(
    own("camera", "ownerId").map(entriesForCamera),
  );
  return [
    ...addLost("site", "ownerId"),
    ...cameras.flat(),
    ...addLost("placement", "byUserId"),
  ];
}

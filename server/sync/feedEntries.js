import {
  audienceOf,
  countAtLastDemotion,
  createWorld,
  membershipsOf,
  RECORD_KINDS,
} from "@gloaming/modules/rules";

/** For each member, something that differs whenever their pass would. */
function passesOf(world, cameraId) {
  const camera = world.get("camera", cameraId);
  const holders = camera?.sealedSecret ? membershipsOf(world, cameraId) : [];
  return new Map(
    holders.map(({ id, userId, role }) => [
      userId,
      `${id} ${role} ${countAtLastDemotion(camera, id)} ${camera.sealedSecret}`,
    ]),
  );
}

/** Each user who sees a record, with what they see. */
function viewsOf(world, kind, id) {
  if (kind === "pass") return passesOf(world, id);
  const row = world.get(kind, id);
  return new Map(
    [...audienceOf(world, kind, id)].map((userId) => [userId, row]),
  );
}

function idsIn({ base, rows }, kind) {
  const stored = kind === "pass" ? "camera" : kind;
  return new Set([
    ...(base[stored]?.keys() ?? []),
    ...(rows[stored]?.keys() ?? []),
  ]);
}

/** If not, only the rows that the write touched can look different to anyone. */
function mayHaveChangedAccess(before, world) {
  const { user, membership, camera = [] } = world.touched;
  const differs = (id, field) =>
    before.get("camera", id)?.[field] !== world.get("camera", id)?.[field];
  const affectsSiteOrPasses = (id) =>
    ["siteId", "sealedSecret", "revoked"].some((field) => differs(id, field));
  return Boolean(user || membership) || [...camera].some(affectsSiteOrPasses);
}

/**
 * What a write means for each user's feed, found by comparing who saw what
 * before it and after. Sharing and revoking therefore need no code of their own.
 */
export function feedEntriesOf(world) {
  const before = createWorld(world.base);
  const comparesAll = mayHaveChangedAccess(before, world);
  const entries = [];
  for (const kind of RECORD_KINDS) {
    const ids = comparesAll ? idsIn(world, kind) : world.touched[kind];
    for (const id of ids ?? []) {
      const was = viewsOf(before, kind, id);
      const is = viewsOf(world, kind, id);
      for (const userId of new Set([...was.keys(), ...is.keys()])) {
        if (was.get(userId) === is.get(userId)) continue;
        entries.push({ userId, kind, id, gone: !is.has(userId) });
      }
    }
  }
  const isErased = (id) => before.get("user", id) && !world.get("user", id);
  return entries.filter(({ userId }) => !isErased(userId));
}

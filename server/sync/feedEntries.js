import {
  audienceOf,
  createWorld,
  membershipsOf,
  RECORD_KINDS,
} from "@gloaming/modules/rules";

/** For each member, something that differs whenever their pass would. */
function passesOf(world, cameraId) {
  const sealedSecret = world.get("camera", cameraId)?.sealedSecret;
  const holders = sealedSecret ? membershipsOf(world, cameraId) : [];
  return new Map(
    holders.map(({ id, userId, role }) => [
      userId,
      `${id} ${role} ${sealedSecret}`,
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

/**
 * What a write means for each user's feed, found by comparing who saw what
 * before it and after. Sharing and revoking therefore need no code of their own.
 */
export function feedEntriesOf(world) {
  const before = createWorld(world.base);
  const entries = [];
  for (const kind of RECORD_KINDS) {
    for (const id of idsIn(world, kind)) {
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

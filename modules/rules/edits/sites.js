import { ACCEPTED, refuse } from "./verdicts.js";
import { conflicts, firstVersion, withFields } from "./versions.js";

export function isOwnSite(world, siteId, { userId }) {
  const site = world.get("site", siteId);
  return site?.ownerId === userId && !site.deletedAt;
}

export function addSite(world, { recordId, fields }, { userId, now }) {
  const existing = world.get("site", recordId);
  if (existing && existing.ownerId !== userId) return refuse("noAccess");
  if (existing) return existing.deletedAt ? refuse("removed") : ACCEPTED;

  world.put("site", {
    id: recordId,
    ownerId: userId,
    name: fields.name,
    deletedAt: null,
    ...firstVersion(now),
  });
  return ACCEPTED;
}

export function updateSite(world, edit, actor) {
  if (!isOwnSite(world, edit.recordId, actor)) return refuse("noAccess");
  const site = world.get("site", edit.recordId);
  if (conflicts(site, edit, actor)) return refuse("conflict");

  world.put("site", withFields(site, edit.fields, actor));
  return ACCEPTED;
}

export function removeSite(world, { recordId }, { userId, now }) {
  const site = world.get("site", recordId);
  if (site?.ownerId !== userId) return refuse("noAccess");
  if (world.where("camera", "siteId", recordId).length > 0) {
    return refuse("siteInUse");
  }
  if (!site.deletedAt) world.patch("site", recordId, { deletedAt: now });
  return ACCEPTED;
}

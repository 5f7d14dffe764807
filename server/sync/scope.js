/** What a write must lock and load. */
const emptyScope = () => ({
  // The writer's own address comes first.
  emails: [],
  cameraIds: [],
  serials: [],
  siteIds: [],
  // Naming one of these brings in its camera.
  inviteIds: [],
  membershipIds: [],
  placementIds: [],
  // The edits whose receipts are wanted.
  editIds: [],
  // Every camera that the user belongs to or has placed.
  wholeAccount: false,
  // Every camera that one of the addresses is invited to.
  withInvitations: false,
  // The addresses' sign-in codes.
  withCodes: false,
  // The cameras' settings and placements.
  withContents: false,
  // The sites that the cameras stand on.
  withSites: false,
});

// Whoever gains or loses a camera gains or loses all that belongs to it.
const CHANGES_ACCESS = { withContents: true, withSites: true };

const site = (id) => ({ siteIds: id });
const camera = (id) => ({ cameraIds: id });
const invite = (id) => ({ inviteIds: id });

const NEEDS = {
  "site.add": site,
  "site.update": site,
  "site.remove": site,
  "camera.add": (id, { serial, siteId, membershipId = id, revoked }) => ({
    cameraIds: id,
    serials: serial,
    siteIds: siteId,
    membershipIds: membershipId,
    withContents: revoked?.length > 0,
    withSites: true,
  }),
  "camera.update": (id, { siteId }) => ({
    cameraIds: id,
    siteIds: siteId,
    withSites: siteId !== undefined,
  }),
  "camera.report": camera,
  "camera.remove": (id) => ({ cameraIds: id, ...CHANGES_ACCESS }),
  "settings.report": (id) => ({ cameraIds: id, withContents: true }),
  "placement.add": (id, { cameraId }) => ({
    placementIds: id,
    cameraIds: cameraId,
    withContents: true,
  }),
  "invite.add": (id, { cameraId, email }) => ({
    inviteIds: id,
    cameraIds: cameraId,
    emails: email,
  }),
  "invite.accept": (id) => ({ inviteIds: id, ...CHANGES_ACCESS }),
  "invite.decline": invite,
  "invite.revoke": invite,
  "membership.update": camera,
  "membership.remove": (id) => ({ cameraIds: id, ...CHANGES_ACCESS }),
  "device.update": () => ({}),
  "device.remove": () => ({ wholeAccount: true }),
  "user.update": () => ({ wholeAccount: true }),
  "user.remove": () => ({
    withCodes: true,
    wholeAccount: true,
    withInvitations: true,
    ...CHANGES_ACCESS,
  }),
};

export const completeScope = (scope) => ({ ...emptyScope(), ...scope });

export function scopeOf(edits) {
  const scope = emptyScope();
  for (const { id, type, recordId, fields } of edits) {
    const needs = { editIds: id, ...NEEDS[type](recordId, fields) };
    for (const [part, value] of Object.entries(needs)) {
      if (value === true) scope[part] = true;
      else if (value) scope[part].push(value);
    }
  }
  return scope;
}

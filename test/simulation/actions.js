// What a simulated user does. Each action takes the acting device and the run.
import { newCamera, settingsReport, statusReport } from "../support/edits.js";

const SHARED_ROLES = ["operator", "operator", "viewer"];

const uniqueName = ({ chance }) => chance.hash({ length: 12 });
const pick = ({ chance }, items) =>
  items.length > 0 ? chance.pickone(items) : undefined;
const anyRow = (device, kind) => pick(device, device.phone.rows(kind));
const ownRow = (device, kind) =>
  pick(
    device,
    device.phone
      .rows(kind)
      .filter(({ ownerId }) => ownerId === device.account.userId),
  );

/** Makes an action of `act(cloud, row, device, run)`, which is skipped when there is no row. */
const on = (choose, kind, act) => async (device, run) => {
  const row = choose(device, kind);
  if (row) await act(device.phone.cloud, row, device, run);
};

const place = (cloud, { id }, device) =>
  cloud.addPlacement({
    cameraId: id,
    lat: device.chance.latitude(),
    lng: device.chance.longitude(),
    notes: uniqueName(device),
  });

/** Who may see a camera changes just as every phone that has it writes to it. */
async function amidWrites(change, cameraId, { devices }) {
  const writes = devices.map((device) =>
    place(device.phone.cloud, { id: cameraId }, device),
  );
  await Promise.all([change, Promise.allSettled(writes)]);
}

function invite(cloud, { id }, device, { accounts, journal }) {
  const { userId, email } = pick(device, accounts);
  journal.noteOffer(userId, id);
  return cloud.invite(id, { email, role: pick(device, SHARED_ROLES) });
}

const openInvite = (device, kind) =>
  device.phone.rows(kind).find(({ email }) => email === device.account.email);
const sharedRow = (device, kind) =>
  pick(
    device,
    device.phone.rows(kind).filter(({ role }) => role !== "owner"),
  );

/** `[weight, action]` by name. */
export const ACTIONS = {
  pair: [
    4,
    (device, { serials }) =>
      device.phone.cloud.addCamera({
        ...newCamera().fields,
        serial: pick(device, serials),
        name: uniqueName(device),
        siteId: ownRow(device, "site")?.id ?? null,
        claimNumber: device.chance.integer({ min: 1, max: 3 }),
      }),
  ],
  rename: [
    10,
    on(ownRow, "camera", (cloud, { id }, device) =>
      cloud.updateCamera(id, { name: uniqueName(device) }),
    ),
  ],
  move: [
    4,
    on(ownRow, "camera", (cloud, { id }, device) =>
      cloud.updateCamera(id, { siteId: ownRow(device, "site")?.id ?? null }),
    ),
  ],
  removeCamera: [
    1,
    on(ownRow, "camera", (cloud, { id }) => cloud.removeCamera(id)),
  ],
  place: [8, on(anyRow, "camera", place)],
  reportStatus: [
    4,
    on(anyRow, "camera", (cloud, { id }, { chance }) =>
      cloud.reportStatus(
        id,
        statusReport(id, { batteryPct: chance.d100() }).fields,
      ),
    ),
  ],
  reportSettings: [
    3,
    on(anyRow, "camera", (cloud, { id, claimNumber }, { chance }) =>
      cloud.reportSettings(
        id,
        settingsReport(id, { claimNumber, version: chance.d100() }).fields,
      ),
    ),
  ],
  addSite: [3, (device) => device.phone.cloud.addSite(uniqueName(device))],
  renameSite: [
    6,
    on(ownRow, "site", (cloud, { id }, device) =>
      cloud.renameSite(id, uniqueName(device)),
    ),
  ],
  removeSite: [2, on(ownRow, "site", (cloud, { id }) => cloud.removeSite(id))],
  renameSelf: [
    3,
    (device) =>
      device.phone.cloud.updateUser({ displayName: uniqueName(device) }),
  ],
  invite: [8, on(ownRow, "camera", invite)],
  accept: [
    12,
    on(openInvite, "invite", (cloud, { id, cameraId }, device, run) =>
      amidWrites(cloud.acceptInvite(id), cameraId, run),
    ),
  ],
  changeRole: [
    2,
    on(sharedRow, "membership", (cloud, { cameraId, userId }, device) =>
      cloud.changeRole(cameraId, userId, pick(device, SHARED_ROLES)),
    ),
  ],
  revoke: [
    5,
    on(sharedRow, "membership", (cloud, { cameraId, userId }, device, run) =>
      amidWrites(cloud.removeMember(cameraId, userId), cameraId, run),
    ),
  ],
  travel: [
    8,
    ({ phone, chance }) =>
      phone.set({ airplaneMode: chance.bool({ likelihood: 30 }) }),
  ],
  refresh: [8, ({ phone }) => phone.cloud.syncNow()],
  killApp: [
    8,
    ({ disk, chance }) => disk.killAfter(chance.integer({ min: 0, max: 8 })),
  ],
};

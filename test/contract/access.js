import assert from "node:assert/strict";
import { it } from "node:test";
import {
  clientFor,
  invite,
  share,
  signInAgain,
  signUp,
} from "../support/accounts.js";
import { newSite } from "../support/edits.js";
import {
  addPlacedCamera,
  expectError,
  greenPicture,
} from "../support/scenes.js";
import {
  ACCESS,
  CALLERS,
  MEMBERS,
  OWN_ACCOUNT_ROUTES,
  SIGNED_IN,
} from "./accessTable.js";

async function gatherPeople(backend) {
  const people = { nobody: clientFor(backend, {}) };
  const enrol = async (name) =>
    (people[name] = await signUp(backend, { proven: true }));
  await Promise.all([...SIGNED_IN, "guest"].map(enrol));
  return people;
}

async function setScene(backend, people) {
  const { owner, guest, invitee, removed } = people;
  const scene = await addPlacedCamera(owner);
  const roles = {
    operator: "operator",
    viewer: "viewer",
    guest: "viewer",
    removed: "operator",
  };
  for (const [name, role] of Object.entries(roles)) {
    await share(owner, scene.cameraId, people[name], role);
  }
  await owner.request(
    "DELETE",
    `/cameras/${scene.cameraId}/members/${removed.userId}`,
  );
  const emptySite = newSite();
  await owner.push(emptySite);

  const inviteElsewhere = async () =>
    invite(owner, (await addPlacedCamera(owner)).cameraId, invitee);
  return {
    ...scene,
    serial: scene.pairing.fields.serial,
    emptySiteId: emptySite.recordId,
    guestId: guest.userId,
    tabletId: (await signInAgain(backend, owner)).deviceId,
    photo: await greenPicture().jpeg().toBuffer(),
    invites: {
      toRevoke: await invite(owner, scene.cameraId, invitee),
      toDecline: await inviteElsewhere(),
      toAccept: await inviteElsewhere(),
    },
  };
}

/** The refusal of a request or of the edit that it carries, or null. */
async function refusalOf(client, request) {
  const { status, body } = await client.request(...request);
  if (status >= 300) return { status, current: null };
  return body.results?.find(({ outcome }) => outcome === "rejected") ?? null;
}

async function checkRow(people, scene, [allowed, requestFor]) {
  const before = await scene.owner.pullAfresh();
  for (const caller of CALLERS.filter((name) => !allowed.includes(name))) {
    const refusal = await refusalOf(people[caller], requestFor(scene));
    const expected = caller === "nobody" ? [401] : [403, 409];
    assert.ok(
      expected.includes(refusal?.status),
      `${caller} got ${refusal?.status}`,
    );
    const isMember = MEMBERS.includes(caller);
    if (!isMember) {
      assert.equal(refusal.current, null, `${caller} was shown the record`);
    }
  }
  assert.deepEqual(await scene.owner.pullAfresh(), before);

  for (const caller of allowed) {
    assert.equal(
      await refusalOf(people[caller], requestFor(scene)),
      null,
      `${caller} was refused`,
    );
  }
}

export default function access(backend) {
  it("follows the table of who may do what", async (t) => {
    const people = await gatherPeople(backend);
    const scene = await setScene(backend, people);
    for (const [name, row] of Object.entries(ACCESS)) {
      await t.test(`${name}: ${row[0].join(", ")}`, () =>
        checkRow(people, scene, row),
      );
    }
  });

  it("keeps account routes from anyone without a session", async () => {
    for (const route of OWN_ACCOUNT_ROUTES) {
      for (const token of [undefined, "made-up"]) {
        await expectError(
          clientFor(backend, { token }).request(...route),
          401,
          "signedOut",
        );
      }
    }
  });
}

import assert from "node:assert/strict";
import { it } from "node:test";
import {
  ago,
  DAY,
  fromNow,
  HOUR,
  MINUTE,
  now,
} from "../../server/durations.js";
import { expectSuccess, pushBody, signInAgain } from "../support/accounts.js";
import {
  cameraUpdate,
  edit,
  newPlacement,
  newSite,
  settingsReport,
  statusReport,
} from "../support/edits.js";
import {
  expectAccepted,
  ownerWithCamera,
  rowOf,
  verdictsOn,
} from "../support/scenes.js";

async function openPlacementsOf(client) {
  const { placement } = await client.pull();
  return [...placement.values()]
    .filter(({ removedAt }) => !removedAt)
    .map(({ id }) => id);
}

export default function conflicts(backend) {
  async function twoPhones() {
    const { owner: phone, cameraId } = await ownerWithCamera(backend);
    const tablet = await signInAgain(backend, phone);
    return {
      phone,
      tablet,
      cameraId,
      camera: () => rowOf(phone, "camera", cameraId),
    };
  }

  it("merges edits to different fields", async () => {
    const { phone, tablet, cameraId, camera } = await twoPhones();
    await expectAccepted(phone, cameraUpdate(cameraId, { name: "Pond" }));
    await expectAccepted(tablet, cameraUpdate(cameraId, { siteId: null }));
    const { name, siteId, version } = await camera();
    assert.deepEqual([name, siteId, version], ["Pond", null, 3]);
  });

  it("refuses a second value for one field, and takes it on the current version", async () => {
    const { phone, tablet, cameraId, camera } = await twoPhones();
    await expectAccepted(phone, cameraUpdate(cameraId, { name: "Pond" }));
    const [refusal] = await tablet.push(
      cameraUpdate(cameraId, { name: "Gate" }),
    );
    assert.deepEqual([refusal.status, refusal.code], [409, "conflict"]);
    assert.deepEqual(refusal.current, await camera());
    await expectAccepted(
      tablet,
      cameraUpdate(cameraId, { name: "Gate" }, refusal.current.version),
    );
  });

  it("chains a device's own edits, also through a value that both chose", async () => {
    const { phone, tablet, cameraId, camera } = await twoPhones();
    await expectAccepted(phone, cameraUpdate(cameraId, { name: "Pond" }));
    for (const name of ["Pond", "Big pond", "Lake"]) {
      await expectAccepted(tablet, cameraUpdate(cameraId, { name }));
    }
    assert.equal((await camera()).name, "Lake");
  });

  it("lets exactly one of two racing renames win", async () => {
    const { phone, tablet, cameraId } = await twoPhones();
    const verdicts = await Promise.all([
      verdictsOn(phone, cameraUpdate(cameraId, { name: "Pond" })),
      verdictsOn(tablet, cameraUpdate(cameraId, { name: "Gate" })),
    ]);
    assert.deepEqual(verdicts.flat().sort(), ["accepted", "conflict"]);
  });

  it("keeps the newest status, and counts a future one as now", async () => {
    const { phone, cameraId, camera } = await twoPhones();
    const report = (batteryPct, reportedAt) =>
      statusReport(cameraId, { batteryPct, reportedAt });
    await expectAccepted(phone, report(50, ago(HOUR)), report(90, ago(DAY)));
    assert.equal((await camera()).lastStatus.batteryPct, 50);

    await expectAccepted(phone, report(40, fromNow(DAY)));
    await expectAccepted(phone, report(30, now()));
    const { lastStatus, version } = await camera();
    assert.deepEqual([lastStatus.batteryPct, version], [30, 1]);
  });

  it("keeps the settings with the camera's higher version", async () => {
    const { phone, cameraId } = await twoPhones();
    const schedule = [{ days: [1, 2], start: "20:00", end: "06:00" }];
    await expectAccepted(
      phone,
      settingsReport(cameraId, { version: 7, schedule }),
      settingsReport(cameraId, { version: 6 }),
    );
    assert.deepEqual(
      (await rowOf(phone, "settings", cameraId)).schedule,
      schedule,
    );
  });

  it("leaves the latest placement open, whatever order they arrive in", async () => {
    const { owner, cameraId, placementId } = await ownerWithCamera(backend);
    const yesterday = newPlacement(cameraId, { placedAt: ago(DAY) });
    const lastWeek = newPlacement(cameraId, { placedAt: ago(7 * DAY) });
    await expectAccepted(owner, yesterday, lastWeek);

    assert.deepEqual(await openPlacementsOf(owner), [placementId]);
    const oldest = await rowOf(owner, "placement", lastWeek.recordId);
    assert.equal(oldest.removedAt, yesterday.fields.placedAt);
    assert.match(oldest.threeWords, /^[a-z]+\.[a-z]+\.[a-z]+$/);
  });

  it("corrects a placement for its phone's clock, and keeps it after the one it replaced", async () => {
    const { owner, cameraId, placementId } = await ownerWithCamera(backend);
    const anHourAgo = newPlacement(cameraId, { placedAt: ago(DAY + HOUR) });
    const successor = newPlacement(cameraId, {
      placedAt: ago(3 * DAY),
      follows: placementId,
    });
    const fromSlowClock = {
      ...pushBody([anHourAgo, successor]),
      sentAt: ago(DAY),
    };
    await expectSuccess(owner.request("POST", "/sync", fromSlowClock));

    const { placedAt } = await rowOf(owner, "placement", anHourAgo.recordId);
    assert.ok(placedAt <= ago(HOUR) && placedAt > ago(HOUR + MINUTE), placedAt);
    assert.deepEqual(await openPlacementsOf(owner), [successor.recordId]);
  });

  it("never deletes a site from under a camera that is moving onto it", async () => {
    const { phone, tablet, cameraId } = await twoPhones();
    for (let round = 0; round < 5; round++) {
      const site = newSite();
      await phone.push(site);
      const verdicts = await Promise.all([
        verdictsOn(phone, cameraUpdate(cameraId, { siteId: site.recordId })),
        verdictsOn(tablet, edit("site.remove", site.recordId)),
      ]);
      assert.match(verdicts.join(), /^(accepted,siteInUse|siteGone,accepted)$/);
    }
  });

  it("stores awkward text exactly as it was typed", async () => {
    const { phone, cameraId, camera } = await twoPhones();
    const name = `O'Brien's "$1" \\ :id ? <b> 🦡`;
    await expectAccepted(phone, cameraUpdate(cameraId, { name }));
    assert.equal((await camera()).name, name);
  });
}

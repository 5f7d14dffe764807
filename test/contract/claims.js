import assert from "node:assert/strict";
import { it } from "node:test";
import { SERIAL_TAKEN_MESSAGE } from "@gloaming/modules/rules";
import { signInAgain, signUp } from "../support/accounts.js";
import {
  cameraUpdate,
  edit,
  newCamera,
  newPlacement,
  settingsReport,
} from "../support/edits.js";
import {
  expectAccepted,
  holdingsOf,
  ownerWithCamera,
  sharedCamera,
  verdictsOn,
} from "../support/scenes.js";
import { lookUp, passOf, verify } from "./tokens.js";

export default function claims(backend) {
  it("refuses another account's serial, and what depends on it", async () => {
    const { pairing } = await ownerWithCamera(backend);
    const other = await signUp(backend);
    assert.deepEqual(await lookUp(other, pairing), {
      state: "taken",
      cameraId: null,
      claimNumber: null,
      release: null,
    });

    const second = newCamera({ serial: pairing.fields.serial.toLowerCase() });
    const [camera, placement] = await other.push(
      second,
      newPlacement(second.recordId),
    );
    assert.deepEqual(
      [camera.status, camera.message, camera.current],
      [409, SERIAL_TAKEN_MESSAGE, null],
    );
    assert.equal(placement.code, "noAccess");
  });

  it("gives a serial to exactly one of the accounts that race for it", async () => {
    const rivals = await Promise.all([1, 2, 3].map(() => signUp(backend)));
    const { serial } = newCamera().fields;
    const verdicts = await Promise.all(
      rivals.map((rival) => verdictsOn(rival, newCamera({ serial }))),
    );
    assert.deepEqual(verdicts.flat().sort(), [
      "accepted",
      "serialTaken",
      "serialTaken",
    ]);
  });

  it("keeps one record when its owner resets and pairs again under another id", async () => {
    const { owner, member, cameraId, pairing } = await sharedCamera(backend);
    await member.pull();
    const again = newCamera({ serial: pairing.fields.serial, claimNumber: 2 });
    await expectAccepted(owner, again);
    await expectAccepted(
      owner,
      cameraUpdate(again.recordId, { name: "Pond" }, 0),
      settingsReport(again.recordId, {
        claimNumber: 2,
        version: 0,
        videoSeconds: 5,
      }),
    );

    const { camera, settings } = await member.pull();
    assert.deepEqual([...camera.keys()], [cameraId]);
    assert.equal(camera.get(cameraId).name, "Pond");
    assert.equal(settings.get(cameraId).videoSeconds, 5);
    assert.equal((await passOf(member, { cameraId, pairing: again })).claim, 2);
  });

  it("keeps the secret at a pairing with the same or an older claim", async () => {
    const scene = await ownerWithCamera(backend);
    const { serial } = scene.pairing.fields;
    await expectAccepted(
      scene.owner,
      newCamera({ serial, claimSecret: null }),
      newCamera({ serial, claimNumber: 0 }),
    );
    assert.equal((await passOf(scene.owner, scene)).claim, 1);
    assert.equal(
      (await lookUp(scene.owner, scene.pairing)).cameraId,
      scene.cameraId,
    );
  });

  it("lets nothing revive a removed camera", async () => {
    const { owner, cameraId, pairing } = await ownerWithCamera(backend);
    await expectAccepted(
      owner,
      edit("camera.remove", cameraId),
      edit("camera.remove", cameraId),
    );
    const echoes = [
      edit("camera.add", cameraId, pairing.fields),
      cameraUpdate(cameraId, { name: "Back" }),
    ];
    assert.deepEqual(await verdictsOn(owner, ...echoes), [
      "removed",
      "noAccess",
    ]);
    assert.deepEqual(await holdingsOf(owner), { site: 1 });
  });

  it("releases a removed camera to its next owner, without its history", async () => {
    const { owner, cameraId, pairing } = await ownerWithCamera(backend);
    await owner.push(edit("camera.remove", cameraId));
    const buyer = await signUp(backend);
    const { state, release } = await lookUp(buyer, pairing);
    assert.deepEqual(
      [state, verify(release, pairing).use],
      ["free", "release"],
    );

    await expectAccepted(
      buyer,
      newCamera({ serial: pairing.fields.serial, claimNumber: 2 }),
    );
    assert.deepEqual(await holdingsOf(buyer), {
      camera: 1,
      membership: 1,
      pass: 1,
    });
  });

  it("lets no new record take the id of someone else's", async () => {
    const { owner, cameraId, siteId, placementId } =
      await ownerWithCamera(backend);
    const before = await owner.pull();
    const other = await ownerWithCamera(backend);
    const verdicts = await verdictsOn(
      other.owner,
      { ...newCamera(), recordId: cameraId },
      newCamera({ membershipId: [...before.membership.keys()][0] }),
      edit("site.add", siteId, { name: "Mine" }),
      { ...newPlacement(other.cameraId), recordId: placementId },
    );
    assert.deepEqual(verdicts, ["noAccess", "invalid", "noAccess", "noAccess"]);
    assert.deepEqual(await owner.pullAfresh(), before);
  });

  it("shows the current record when an edit to a camera's second id is refused", async () => {
    const { owner, cameraId, pairing } = await ownerWithCamera(backend);
    const again = newCamera({ serial: pairing.fields.serial });
    await expectAccepted(owner, again);
    const tablet = await signInAgain(backend, owner);
    await expectAccepted(tablet, cameraUpdate(cameraId, { name: "Pond" }));

    const [refusal] = await owner.push(
      cameraUpdate(again.recordId, { name: "Gate" }, 0),
    );
    assert.deepEqual(
      [refusal.code, refusal.current?.name],
      ["conflict", "Pond"],
    );
  });
}

import assert from "node:assert/strict";
import { it } from "node:test";
import { SERIAL_TAKEN_MESSAGE } from "@gloaming/modules/rules";
import jwt from "jsonwebtoken";
import { expectSuccess, signInAgain, signUp } from "../support/accounts.js";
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
  rowOf,
  sharedCamera,
  verdictsOn,
} from "../support/scenes.js";

const verify = (token, { fields }) =>
  jwt.verify(token, fields.claimSecret, { audience: fields.serial });

const lookUp = (client, { fields }) =>
  expectSuccess(
    client.request(
      "GET",
      `/serials/${fields.serial}?claimNumber=${fields.claimNumber}`,
    ),
  );

async function passOf(client, { cameraId, pairing }) {
  return verify((await rowOf(client, "pass", cameraId)).token, pairing);
}

async function revokedOn({ owner, cameraId, pairing }) {
  const { revocationList } = await rowOf(owner, "camera", cameraId);
  return revocationList ? verify(revocationList, pairing).revoked : [];
}

export default function claims(backend) {
  it("signs a pass for each device", async () => {
    const scene = await sharedCamera(backend);
    const tablet = await signInAgain(backend, scene.member);
    for (const client of [scene.member, tablet]) {
      const { use, device, role, claim } = await passOf(client, scene);
      assert.deepEqual(
        [use, device, role, claim],
        ["pass", client.deviceId, "viewer", 1],
      );
    }
  });

  it("revokes passes at a demotion, but not at a promotion", async () => {
    const scene = await sharedCamera(backend);
    const { owner, member, memberPath } = scene;
    await expectSuccess(
      owner.request("PATCH", memberPath, { role: "operator" }),
    );
    assert.equal((await passOf(member, scene)).role, "operator");
    assert.deepEqual(await revokedOn(scene), []);

    await expectSuccess(owner.request("PATCH", memberPath, { role: "viewer" }));
    const { role, after, membership } = await passOf(member, scene);
    assert.deepEqual([role, after], ["viewer", 1]);
    assert.deepEqual(await revokedOn(scene), [{ membership }]);
  });

  it("revokes a lost phone's passes, and notes when the camera has heard", async () => {
    const scene = await sharedCamera(backend);
    const { owner, member, cameraId } = scene;
    const lost = await signInAgain(backend, member);
    await expectSuccess(member.request("DELETE", `/devices/${lost.deviceId}`));
    assert.deepEqual(await revokedOn(scene), [{ device: lost.deviceId }]);

    await expectAccepted(
      member,
      edit("camera.report", cameraId, { revocationsDelivered: 1 }),
    );
    const camera = await rowOf(owner, "camera", cameraId);
    assert.deepEqual(
      [camera.revocationCount, camera.revocationsDelivered],
      [1, 1],
    );
  });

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

  it("opens a sealed secret only for the owner it was sealed for", async () => {
    const { owner, member, cameraId, pairing } = await sharedCamera(backend);
    assert.equal((await rowOf(member, "pass", cameraId)).sealedSecret, null);
    const { sealedSecret } = await rowOf(owner, "pass", cameraId);
    await owner.push(edit("camera.remove", cameraId));
    const resend = () =>
      newCamera({
        serial: pairing.fields.serial,
        claimSecret: null,
        sealedSecret,
      });

    const borrowed = resend();
    await expectAccepted(member, borrowed);
    assert.equal((await member.pull()).pass.size, 0);
    await member.push(edit("camera.remove", borrowed.recordId));

    const own = resend();
    await expectAccepted(owner, own);
    assert.equal(
      (await passOf(owner, { cameraId: own.recordId, pairing })).role,
      "owner",
    );
  });

  it("takes back revocations that a restore lost, ahead of those made since", async () => {
    const scene = await sharedCamera(backend);
    const { owner, member, cameraId, pairing } = scene;
    const { membership } = await passOf(member, scene);
    const tablet = await signInAgain(backend, owner);
    await expectSuccess(owner.request("DELETE", `/devices/${tablet.deviceId}`));

    const { claimSecret, ...camera } = pairing.fields;
    const kept = {
      sealedSecret: (await rowOf(owner, "pass", cameraId)).sealedSecret,
      revocationList: jwt.sign({ revoked: [{ membership }] }, claimSecret),
    };
    const resend = () => edit("camera.add", cameraId, { ...camera, ...kept });
    await expectAccepted(owner, resend(), resend());

    assert.deepEqual(await revokedOn(scene), [
      { membership },
      { device: tablet.deviceId },
      { membership },
    ]);
    assert.deepEqual(await holdingsOf(member), {});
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
}

import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import jwt from "jsonwebtoken";
import { expectSuccess, signInAgain } from "../support/accounts.js";
import { edit, newCamera } from "../support/edits.js";
import {
  expectAccepted,
  holdingsOf,
  ownerWithCamera,
  rowOf,
  sharedCamera,
} from "../support/scenes.js";
import { passOf, revokedOn } from "./tokens.js";

async function demotedMember(backend) {
  const scene = await sharedCamera(backend, "operator");
  await expectSuccess(
    scene.owner.request("PATCH", scene.memberPath, { role: "viewer" }),
  );
  return scene;
}

/** Sends the camera again, as its owner's phone would, with a list that the server has lost. */
async function resendAfterRestore({ owner, cameraId, pairing }, revoked) {
  const { claimSecret, ...camera } = pairing.fields;
  const { sealedSecret } = await rowOf(owner, "pass", cameraId);
  const revocationList = jwt.sign({ revoked }, claimSecret);
  await expectAccepted(
    owner,
    edit("camera.add", cameraId, { ...camera, sealedSecret, revocationList }),
  );
}

export default function passes(backend) {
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
    const { owner, member } = scene;
    const { membership } = await passOf(member, scene);
    const tablet = await signInAgain(backend, owner);
    await expectSuccess(owner.request("DELETE", `/devices/${tablet.deviceId}`));

    await resendAfterRestore(scene, [{ membership }]);
    await resendAfterRestore(scene, [{ membership }]);

    assert.deepEqual(await revokedOn(scene), [
      { membership },
      { device: tablet.deviceId },
      { membership },
    ]);
    assert.deepEqual(await holdingsOf(member), {});
  });

  it("revokes the passes of a phone that signs itself out", async () => {
    const scene = await ownerWithCamera(backend);
    const intruder = await signInAgain(backend, scene.owner);
    await expectSuccess(intruder.request("POST", "/auth/signout"));
    assert.deepEqual(await revokedOn(scene), [{ device: intruder.deviceId }]);
  });

  it("does not take a demoted member's word that the camera has heard", async () => {
    const { owner, member, cameraId } = await demotedMember(backend);
    async function deliveredAfterReportBy(client) {
      await expectAccepted(
        client,
        edit("camera.report", cameraId, { revocationsDelivered: 1 }),
      );
      return (await rowOf(owner, "camera", cameraId)).revocationsDelivered;
    }
    assert.equal(await deliveredAfterReportBy(member), 0);
    assert.equal(await deliveredAfterReportBy(owner), 1);
  });

  it("sends a demoted member a new pass when recovered revocations move theirs along", async () => {
    const scene = await demotedMember(backend);
    assert.equal((await passOf(scene.member, scene)).after, 1);
    await resendAfterRestore(scene, [{ device: randomUUID() }]);
    assert.equal((await passOf(scene.member, scene)).after, 2);
  });
}

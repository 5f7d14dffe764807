import assert from "node:assert/strict";
import { it } from "node:test";
import jwt from "jsonwebtoken";
import { expectSuccess, signInAgain } from "../support/accounts.js";
import { edit, newCamera } from "../support/edits.js";
import {
  expectAccepted,
  holdingsOf,
  rowOf,
  sharedCamera,
} from "../support/scenes.js";
import { passOf, revokedOn } from "./tokens.js";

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
}

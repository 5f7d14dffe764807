import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import {
  expectSuccess,
  invite,
  newEmail,
  proveAddress,
  share,
  signInWithCode,
  signUp,
} from "../support/accounts.js";
import {
  cameraUpdate,
  edit,
  newCamera,
  newPlacement,
  newSite,
} from "../support/edits.js";
import {
  expectAccepted,
  expectError,
  holdingsOf,
  ownerWithCamera,
  rowOf,
  sharedCamera,
} from "../support/scenes.js";

const WHOLE_CAMERA = {
  site: 1,
  camera: 1,
  settings: 1,
  placement: 1,
  membership: 2,
  pass: 1,
};

const answer = (client, id, reply) =>
  client.request("POST", `/invites/${id}/${reply}`);

const WAYS_TO_LOSE_ACCESS = {
  "is removed": ({ owner, memberPath }) => owner.request("DELETE", memberPath),
  leaves: ({ member, memberPath }) => member.request("DELETE", memberPath),
  "sees it removed": ({ owner, cameraId }) =>
    owner.push(edit("camera.remove", cameraId)),
  "outlasts its owner's account": ({ owner }) =>
    owner.request("DELETE", "/account"),
};

export default function sharing(backend) {
  it("mails an invitation, which waits for someone who has no account yet", async () => {
    const { owner, cameraId } = await ownerWithCamera(backend);
    const email = newEmail();
    const id = await invite(owner, cameraId, { email });
    const mail = await backend.inbox.waitFor(({ to }) => to === email);
    assert.match(mail.text, /“Badger sett”[^]*gloaming:\/\/invitations/);

    const invitee = await signInWithCode(backend, email);
    assert.deepEqual(await holdingsOf(invitee), { invite: 1 });
    await expectSuccess(answer(invitee, id, "accept"));
    await expectSuccess(answer(invitee, id, "accept"));
    assert.deepEqual(await holdingsOf(invitee), WHOLE_CAMERA);
  });

  it("keeps an invitation from an account until it proves the address", async () => {
    const { owner, cameraId } = await ownerWithCamera(backend);
    const invitee = await signUp(backend);
    const id = await invite(owner, cameraId, invitee);
    assert.deepEqual(await holdingsOf(invitee), {});
    await expectError(answer(invitee, id, "accept"), 403, "noAccess");

    await proveAddress(backend, invitee);
    assert.deepEqual(await holdingsOf(invitee), { invite: 1 });
  });

  it("closes an invitation that was declined, revoked or replaced", async () => {
    const { owner, cameraId } = await ownerWithCamera(backend);
    const invitee = await signUp(backend, { proven: true });
    const replaced = await invite(owner, cameraId, invitee, "operator");
    const declined = await invite(owner, cameraId, invitee);
    await expectError(answer(invitee, replaced, "accept"), 403, "noAccess");
    await expectSuccess(answer(invitee, declined, "decline"));
    await expectError(answer(invitee, declined, "accept"), 409, "inviteClosed");

    const revoked = await invite(owner, cameraId, invitee);
    await invitee.pull();
    await expectSuccess(owner.request("DELETE", `/invites/${revoked}`));
    await expectError(answer(invitee, revoked, "accept"), 409, "inviteClosed");
    assert.deepEqual(await holdingsOf(invitee), {});
  });

  it("makes one invitation of a repeated request", async () => {
    const { owner, cameraId } = await ownerWithCamera(backend);
    const body = { id: randomUUID(), email: newEmail(), role: "viewer" };
    await Promise.all(
      [1, 2].map(() =>
        expectSuccess(
          owner.request("POST", `/cameras/${cameraId}/invites`, body),
        ),
      ),
    );
    assert.deepEqual([...(await owner.pull()).invite.keys()], [body.id]);
  });

  it("refuses a member's address in any case, and keeps the owner", async () => {
    const { owner, member, cameraId } = await sharedCamera(backend);
    const body = { email: member.email.toUpperCase(), role: "viewer" };
    await expectError(
      owner.request("POST", `/cameras/${cameraId}/invites`, body),
      409,
      "alreadyMember",
    );

    const self = `/cameras/${cameraId}/members/${owner.userId}`;
    await expectError(owner.request("DELETE", self), 409, "ownerStays");
    await expectError(
      owner.request("PATCH", self, { role: "viewer" }),
      409,
      "ownerStays",
    );
  });

  for (const [how, loseAccess] of Object.entries(WAYS_TO_LOSE_ACCESS)) {
    it(`takes all of a camera from a member who ${how}`, async () => {
      const scene = await sharedCamera(backend);
      assert.deepEqual(await holdingsOf(scene.member), WHOLE_CAMERA);
      await loseAccess(scene);
      assert.deepEqual(await holdingsOf(scene.member), {});
    });
  }

  it("does not let a removed member back in on the old invitation", async () => {
    const { owner, member, memberPath } = await sharedCamera(backend);
    const [inviteId] = (await owner.pull()).invite.keys();
    await owner.request("DELETE", memberPath);
    await expectError(answer(member, inviteId, "accept"), 409, "inviteClosed");
    assert.deepEqual(await holdingsOf(member), {});
  });

  it("shows a member a site for as long as one of their cameras stands on it", async () => {
    const { owner, member, cameraId, siteId } = await sharedCamera(backend);
    const second = newCamera({ siteId });
    const fen = newSite({ name: "Fen" });
    await expectAccepted(owner, second, fen);
    await share(owner, second.recordId, member);
    const siteNames = async () =>
      [...(await member.pull()).site.values()].map(({ name }) => name).sort();
    assert.deepEqual(await siteNames(), ["Oak Wood"]);

    await expectAccepted(
      owner,
      edit("site.update", siteId, { name: "Ash Wood" }, 1),
    );
    await expectAccepted(
      owner,
      cameraUpdate(cameraId, { siteId: fen.recordId }),
    );
    assert.deepEqual(await siteNames(), ["Ash Wood", "Fen"]);
    await expectAccepted(
      owner,
      cameraUpdate(second.recordId, { siteId: null }),
    );
    assert.deepEqual(await siteNames(), ["Fen"]);
  });

  it("carries new names to members and invitees", async () => {
    const { owner, member, cameraId } = await sharedCamera(backend);
    const invitee = await signUp(backend, { proven: true });
    const inviteId = await invite(owner, cameraId, invitee);
    await Promise.all([member.pull(), invitee.pull()]);
    await expectAccepted(owner, cameraUpdate(cameraId, { name: "Pond" }));
    await expectAccepted(
      owner,
      edit("user.update", owner.userId, { displayName: "Robin" }, 1),
    );

    const { cameraName, invitedBy } = await rowOf(invitee, "invite", inviteId);
    assert.deepEqual([cameraName, invitedBy], ["Pond", "Robin"]);
    assert.equal(
      (await rowOf(member, "membership", cameraId)).displayName,
      "Robin",
    );
  });

  it("keeps a deleted account's placements on other people's cameras, without its name", async () => {
    const { owner, member, cameraId, memberPath } = await sharedCamera(
      backend,
      "operator",
    );
    const placement = newPlacement(cameraId);
    await expectAccepted(member, placement);
    await member.request("DELETE", memberPath);
    await owner.pull();
    await expectSuccess(member.request("DELETE", "/account"));

    assert.equal(
      (await rowOf(owner, "placement", placement.recordId)).byUserId,
      null,
    );
    assert.equal((await owner.pull()).invite.size, 0);
    await expectError(member.request("GET", "/sync"), 401, "accountDeleted");
  });
}

import assert from "node:assert/strict";
import { test } from "node:test";
import { startPushRelay } from "../../dev/pushRelay.js";
import { createPhone } from "../../dev/stand-ins/phone.js";
import createPush from "../../dev/stand-ins/push.js";
import { invite, signUp } from "../support/accounts.js";
import { usingServer } from "./support.js";

const { backend, openPhone, phoneWithCamera } = usingServer();

test("notifications bring an invitation and a change to a phone in the background", async (t) => {
  const { client, cameraId } = await phoneWithCamera(t);
  const account = await signUp(backend, { proven: true });
  const handset = createPhone({ id: "pocket" });
  const push = createPush(handset);
  const phone = await openPhone(t, { account, platform: { push } });
  await phone.cloud.syncNow();
  phone.cloud.setForeground(false);

  const delivered = [];
  const relay = await startPushRelay(backend.databaseUrl, {
    set(token, changes) {
      delivered.push(`${token} ${changes.notification.type}`);
      handset.set(changes);
    },
  });
  t.after(relay.close);

  const inviteId = await invite(client, cameraId, account);
  await phone.until(({ rows }) => rows.invite.has(inviteId));
  await account.request("POST", `/invites/${inviteId}/accept`);
  await phone.until(({ rows }) => rows.camera.has(cameraId));

  assert.deepEqual(delivered, ["pocket invite", "pocket sync"]);
});

test("sync works when registering for push fails", async (t) => {
  const push = {
    register: () => Promise.reject(new Error("No Google Play services")),
    onMessage: () => () => {},
  };

  const { phone } = await phoneWithCamera(t, { platform: { push } });

  assert.equal(phone.state().status.phase, "synced");
});

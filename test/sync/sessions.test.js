import assert from "node:assert/strict";
import { test } from "node:test";
import { createAccounts } from "@gloaming/modules/cloud-sync";
import jwt from "jsonwebtoken";
import createSecrets from "../../dev/stand-ins/secrets.js";
import createStorage from "../../dev/stand-ins/storage.js";
import { requestCode, signUp } from "../support/accounts.js";
import { until } from "../support/phones.js";
import {
  goOffline,
  goOnline,
  intercept,
  namesOn,
  storedText,
  usingServer,
} from "./support.js";

const { backend, openPhone, phoneWithCamera } = usingServer();

const signedOut = ({ accounts }) =>
  until(accounts.store, ({ phase }) => phase === "signedOut");

async function phoneWithKeychain(t) {
  const keychain = new Map();
  const platform = { secrets: createSecrets(keychain) };
  return { keychain, ...(await phoneWithCamera(t, { platform })) };
}

test("a 401 keeps the queue for the same user, and from any other", async (t) => {
  const { phone, client, cameraId } = await phoneWithCamera(t);
  goOffline(phone);
  await phone.cloud.updateCamera(cameraId, { name: "Ash" });
  await client.request("DELETE", `/devices/${phone.cloud.deviceId}`);
  await goOnline(phone);
  assert.equal((await signedOut(phone)).expiredEmail, client.email);

  const { email, password } = await signUp(backend);
  await phone.signIn({ email, password });
  assert.deepEqual([phone.rows("camera"), phone.state().waiting], [[], []]);
  assert.equal(await phone.cloud.passFor(cameraId), null);
  await phone.accounts.signOut();

  await phone.signIn();
  assert.equal((await client.pull()).camera.get(cameraId).name, "Ash");
  const { device } = jwt.decode(await phone.cloud.passFor(cameraId));
  assert.equal(device, phone.cloud.deviceId);
});

test("a phone whose session was ended stays the same device", async (t) => {
  const { phone, client } = await phoneWithCamera(t);
  const { deviceId } = phone.cloud;
  let isEnded = true;
  intercept(phone, async (request, send) =>
    isEnded ? Response.json({}, { status: 401 }) : send(),
  );
  await phone.cloud.syncNow();
  await signedOut(phone);

  isEnded = false;
  await phone.signIn({
    ...phone.account,
    email: ` ${client.email.toUpperCase()}`,
  });
  assert.equal(phone.cloud.deviceId, deviceId);
});

test("replies to an earlier sign-in are dropped", async (t) => {
  const { phone } = await phoneWithCamera(t);
  let answer;
  intercept(phone, ({ url }, send) =>
    url.includes("/serials/")
      ? new Promise((resolve) => (answer = resolve))
      : send(),
  );
  const lookUp = phone.cloud.lookUpSerial("GL1");
  await phone.accounts.signOut();
  await phone.signIn();

  answer(Response.json({}, { status: 401 }));
  await assert.rejects(lookUp, { status: 401 });
  await phone.accounts.restore();

  assert.equal(phone.accounts.store.getState().phase, "signedIn");
  assert.deepEqual(namesOn(phone), ["Oak"]);
});

for (const [way, leave] of Object.entries({
  "signing out offline": (phone) => {
    goOffline(phone);
    return phone.accounts.signOut();
  },
  "deleting the account": (phone) => phone.cloud.deleteAccount(),
})) {
  test(`${way} leaves nothing of it on the phone`, async (t) => {
    const { phone, client, cameraId, keychain } = await phoneWithKeychain(t);

    await leave(phone);

    await signedOut(phone);
    await assert.rejects(phone.cloud.addSite("Late"), { code: "signedOut" });
    const left = (await storedText(phone.platform)) + [...keychain].join();
    assert.ok(!left.includes(cameraId) && !left.includes(client.email));
  });
}

test("deleting the account on another device erases this phone's local data", async (t) => {
  const { phone, client, cameraId, keychain } = await phoneWithKeychain(t);
  await client.request("DELETE", "/account");

  await phone.cloud.syncNow();

  assert.equal((await signedOut(phone)).expiredEmail, null);
  const localData = (await storedText(phone.platform)) + [...keychain].join();
  assert.ok(!localData.includes(cameraId));
  assert.ok(!localData.includes(client.email));
});

test("deleting the account on another device calls the onAccountDeleted listeners", async (t) => {
  const { phone, client } = await phoneWithCamera(t);
  const listener = t.mock.fn();
  phone.cloud.onAccountDeleted(listener);
  await client.request("DELETE", "/account");

  await phone.cloud.syncNow();
  await signedOut(phone);

  assert.equal(listener.mock.callCount(), 1);
});

test("a failed onAccountDeleted listener is retried by the next sync", async (t) => {
  const { phone, client } = await phoneWithCamera(t);
  const listener = t.mock.fn();
  listener.mock.mockImplementationOnce(() => Promise.reject(new Error("EIO")));
  phone.cloud.onAccountDeleted(listener);
  await client.request("DELETE", "/account");

  await phone.cloud.syncNow();
  await signedOut(phone);

  assert.equal(listener.mock.callCount(), 2);
});

test("a reinstall clears what the keychain kept", async (t) => {
  const { phone, keychain } = await phoneWithKeychain(t);
  await phone.close();

  const accounts = createAccounts({
    ...phone.platform,
    storage: createStorage(),
  });
  await accounts.restore();

  assert.equal(accounts.store.getState().phase, "signedOut");
  assert.deepEqual([...keychain.keys()], []);
});

test("a keychain that cannot be read is no sign-out", async (t) => {
  const { platform } = await openPhone(t);
  const accounts = createAccounts(platform);
  const locked = t.mock.method(platform.secrets, "get", async () => {
    throw new Error("User interaction is not allowed.");
  });

  await accounts.restore();
  assert.equal(accounts.store.getState().phase, "unreadable");

  locked.mock.restore();
  await accounts.restore();
  assert.equal(accounts.store.getState().phase, "signedIn");
});

test("a wrong password gives the server's reason, and an emailed code signs in", async (t) => {
  const { accounts, account } = await openPhone(t);
  const { email } = account;
  await accounts.signOut();

  await assert.rejects(accounts.signIn({ email, password: "not this one" }), {
    code: "wrongCredentials",
  });
  await accounts.verifyCode({ email, code: await requestCode(backend, email) });

  assert.equal(accounts.store.getState().session.email, email);
});

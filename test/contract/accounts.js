import assert from "node:assert/strict";
import { it } from "node:test";
import {
  clientFor,
  expectSuccess,
  newEmail,
  requestCode,
  send,
  signInAgain,
  signInWithCode,
  signUp,
  TEST_DEVICE,
} from "../support/accounts.js";
import { expectError, rowOf } from "../support/scenes.js";

const anotherCodeThan = (code) => (code === "000000" ? "111111" : "000000");

const expectSignedOut = (client) =>
  expectError(client.request("GET", "/sync"), 401, "signedOut");

export default function accounts(backend) {
  const post = (path, body) =>
    send(backend, "POST", path, { body: { device: TEST_DEVICE, ...body } });

  it("ignores case and spaces in an address", async () => {
    const { email, password, userId } = await signUp(backend);
    const typed = { email: `  ${email.toUpperCase()} `, password };
    assert.equal((await signInAgain(backend, typed)).userId, userId);
    await expectError(post("/auth/signup", typed), 409, "emailTaken");
  });

  it("makes one account of simultaneous sign-ups", async () => {
    const credentials = { email: newEmail(), password: "long enough" };
    const replies = await Promise.all(
      [1, 2, 3].map(() => post("/auth/signup", credentials)),
    );
    assert.deepEqual(
      replies.map(({ status }) => status).sort(),
      [201, 409, 409],
    );
  });

  it("names each field at fault", async () => {
    const error = await expectError(
      post("/auth/signup", { email: "fox", password: "short" }),
      422,
      "invalid",
    );
    assert.deepEqual(error.fields, {
      email: "Enter an address like name@example.com.",
      password: "Use at least 8 characters.",
    });
  });

  it("answers a wrong password and an unknown address alike", async () => {
    const { email } = await signUp(backend);
    const attempt = (address) =>
      expectError(
        post("/auth/signin", { email: address, password: "wrong" }),
        401,
        "wrongCredentials",
      );
    assert.deepEqual(await attempt(email), await attempt(newEmail()));
  });

  it("takes a code once, as pasted, and makes a proven account", async () => {
    const email = newEmail();
    const digits = await requestCode(backend, email);
    const code = `${digits.slice(0, 3)} ${digits.slice(3)}`;
    const client = clientFor(
      backend,
      await expectSuccess(post("/auth/code/verify", { email, code })),
    );

    const user = await rowOf(client, "user", client.userId);
    assert.deepEqual([user.emailProven, user.hasPassword], [true, false]);
    await expectError(
      post("/auth/code/verify", { email, code }),
      422,
      "wrongCode",
    );
  });

  for (const [guesses, status] of [
    [4, 200],
    [5, 422],
  ]) {
    it(`answers ${status} to the right code after ${guesses} simultaneous guesses`, async () => {
      const email = newEmail();
      const code = await requestCode(backend, email);
      const guess = () =>
        post("/auth/code/verify", { email, code: anotherCodeThan(code) });
      await Promise.all(Array.from({ length: guesses }, guess));
      assert.equal(
        (await post("/auth/code/verify", { email, code })).status,
        status,
      );
    });
  }

  it("ends the password and sessions of whoever took an address before its owner", async () => {
    const squatter = await signUp(backend);
    await signInWithCode(backend, squatter.email);
    await expectSignedOut(squatter);
    await expectError(post("/auth/signin", squatter), 401, "wrongCredentials");
  });

  it("keeps the password and sessions of an account that proved its own address", async () => {
    const client = await signUp(backend, { proven: true });
    await signInWithCode(backend, client.email);
    await signInAgain(backend, client);
    assert.equal((await client.pull()).device.size, 3);
  });

  it("changes a password only with the current one, and ends the other sessions", async () => {
    const phone = await signUp(backend);
    const tablet = await signInAgain(backend, phone);
    const change = (currentPassword) =>
      phone.request("PUT", "/account/password", {
        password: "a new password",
        currentPassword,
      });

    await expectError(change(), 422, "wrongPassword");
    await expectSuccess(change(phone.password));
    await expectSignedOut(tablet);
    await expectSuccess(phone.request("GET", "/sync"));
    await expectError(post("/auth/signin", phone), 401, "wrongCredentials");

    const device = { ...TEST_DEVICE, id: tablet.deviceId };
    const again = await expectSuccess(
      post("/auth/signin", {
        email: phone.email,
        password: "a new password",
        device,
      }),
    );
    assert.equal(again.deviceId, tablet.deviceId);
  });

  it("lets a code stand in for a forgotten password", async () => {
    const { email, userId } = await signUp(backend, { proven: true });
    const phone = await signInWithCode(backend, email);
    const password = "remembered this time";
    await expectSuccess(
      phone.request("PUT", "/account/password", { password }),
    );
    assert.equal(
      (await signInAgain(backend, { email, password })).userId,
      userId,
    );
  });

  it("signs out one device and leaves the other", async () => {
    const phone = await signUp(backend);
    const tablet = await signInAgain(backend, phone);
    await phone.pull();
    await expectSuccess(tablet.request("POST", "/auth/signout"));
    await expectSignedOut(tablet);
    assert.deepEqual([...(await phone.pull()).device.keys()], [phone.deviceId]);
  });

  it("never hands over another account's device", async () => {
    const [victim, other] = await Promise.all([
      signUp(backend),
      signUp(backend),
    ]);
    const device = { ...TEST_DEVICE, id: victim.deviceId };
    const session = await expectSuccess(
      post("/auth/signin", { ...other, device }),
    );
    assert.notEqual(session.deviceId, victim.deviceId);
    await expectSuccess(victim.request("GET", "/sync"));
  });

  it("needs no device and no content type to sign in", async () => {
    const { email, password } = await signUp(backend);
    const session = await expectSuccess(
      send(backend, "POST", "/auth/signin", {
        body: { email, password },
        headers: { "Content-Type": "application/x-www-form-urlencoded" },
      }),
    );
    const client = clientFor(backend, session);
    assert.equal(
      (await rowOf(client, "device", client.deviceId)).platform,
      null,
    );
  });
}

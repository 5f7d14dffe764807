import {
  clientFor,
  expectSuccess,
  newEmail,
  send,
  signInWithCode,
  TEST_DEVICE,
} from "../../test/support/accounts.js";

export const PASSWORD = "badger-at-dusk";

/** The stack, as the API helpers in test/support take it. */
export const backendOf = ({ apiUrl, inbox }) => ({ url: apiUrl, inbox });

/** A signed-in API client whose address is proven. An existing account gets this password. */
export async function makeAccount(
  stack,
  { email = newEmail(), password = PASSWORD } = {},
) {
  const account = await signInWithCode(backendOf(stack), email);
  await expectSuccess(
    account.request("PUT", "/account/password", { password }),
  );
  return { ...account, password };
}

/** The same, but leaves a login that still works alone: setting a password signs phones out. */
export async function ensureAccount(stack, { email, deviceId }) {
  const backend = backendOf(stack);
  const device = { ...TEST_DEVICE, id: deviceId };
  const { status, body: session } = await send(
    backend,
    "POST",
    "/auth/signin",
    {
      body: { email, password: PASSWORD, device },
    },
  );
  return status === 200
    ? clientFor(backend, session)
    : makeAccount(stack, { email });
}

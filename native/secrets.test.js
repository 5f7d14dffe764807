import secrets from "./secrets";

const native = globalThis.expo.modules.ExpoSecureStore;

test("a secret is kept until it is removed", async () => {
  await secrets.set("session", "token");
  expect(await secrets.get("session")).toBe("token");

  await secrets.remove("session");
  expect(await secrets.get("session")).toBeNull();
});

test("a secret can be read in a pocket, and stays out of backups", async () => {
  await secrets.set("session", "token");

  expect(native.setValueWithKeyAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: native.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test("a key that the keychain cannot take is refused", async () => {
  await expect(secrets.set("pass:1", "token")).rejects.toThrow("Invalid key");
});

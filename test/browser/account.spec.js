import { backendOf } from "../../dev/seed/index.js";
import { signInAgain, signUp } from "../support/accounts.js";
import { holdingsOf, rowOf, sharedCamera } from "../support/scenes.js";
import { answer, button, field, openTab, shown } from "./support/controls.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";
import { confirmByEmailedCode } from "./support/mail.js";

test("Account lists devices, signs out a lost one, and shows the privacy notice", async ({
  stack,
  openPhone,
}) => {
  const lostPhone = await signUp(backendOf(stack));
  const { page } = await openPhone({ account: lostPhone });
  await openTab(page, "Account");

  await expect(shown(page, lostPhone.email)).toBeVisible();
  await expect(shown(page, "This device")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Sign out Test phone").click();
  await answer(page, "Sign out");
  await expect(shown(page, "Test phone")).toHaveCount(0);
  expect((await lostPhone.request("GET", "/sync")).status).toBe(401);

  await button(page, "Privacy").click();
  await expect(shown(page, "only in the European Economic Area")).toBeVisible();
  await expectAccessible(page);
});

test("a forgotten password is replaced with an emailed code", async ({
  stack,
  openPhone,
}) => {
  const account = await signUp(backendOf(stack));
  const { page } = await openPhone({ account });
  await openTab(page, "Account");

  await button(page, "Change password").click();
  await field(page, "Current password").fill("a wrong guess");
  await field(page, "New password").fill("under the hedge");
  await button(page, "Save password").click();
  await expect(field(page, "Current password")).toHaveAttribute(
    "aria-invalid",
    "true",
  );
  await expectAccessible(page);

  await button(page, "I forgot my password").click();
  await confirmByEmailedCode(page, stack.inbox);
  await button(page, "Save password").click();
  await expect(shown(page, "Your new password is saved.")).toBeVisible();

  const { userId } = await signInAgain(backendOf(stack), {
    email: account.email,
    password: "under the hedge",
  });
  expect(userId).toBe(account.userId);
});

test("signing out asks first only while a change is unsent", async ({
  stack,
  openPhone,
}) => {
  const account = await signUp(backendOf(stack));
  const { page, set } = await openPhone({ account });
  await openTab(page, "Account");

  await button(page, /^Display name/).click();
  await set({ airplaneMode: true });
  await field(page, "Display name").fill("Wren Ashby");
  await button(page, "Save name").click();
  await button(page, "Sign out").click();
  await expect(page.getByRole("alertdialog")).toContainText("1 change");
  await answer(page, "Stay signed in");

  await set({ airplaneMode: false });
  await expect
    .poll(() => rowOf(account, "user", account.userId))
    .toMatchObject({ displayName: "Wren Ashby" });
  await openTab(page, "Cameras");
  await expect(button(page, /^Synced/)).toBeVisible();
  await openTab(page, "Account");
  await button(page, "Sign out").click();
  await expect(button(page, "Sign in")).toBeVisible();
});

test("deleting the account says what happens to shared cameras, and does it", async ({
  stack,
  openPhone,
}) => {
  const { owner, member } = await sharedCamera(backendOf(stack));
  const { page } = await openPhone({ account: owner });
  await openTab(page, "Account");

  await button(page, "Delete account").click();
  await expect(page.getByRole("alertdialog")).toContainText(
    "everyone you shared",
  );
  await answer(page, "Delete account");

  await expect(button(page, "Sign in")).toBeVisible();
  expect(await holdingsOf(member)).toEqual({});
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  for (const trace of [owner.email, "Badger sett", "51.50721"]) {
    expect(stored).not.toContain(trace);
  }
});

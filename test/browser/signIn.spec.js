import { makeAccount } from "../../dev/seed/index.js";
import { button, field, openTab, shown } from "./support/controls.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";
import { signIn } from "./support/phone.js";

/** Runs in the page, where localStorage stands in for the keychain. */
function lockKeychain() {
  const { getItem } = Storage.prototype;
  window.unlockKeychain = () => {
    Storage.prototype.getItem = getItem;
  };
  Storage.prototype.getItem = function (key) {
    if (key.includes("/secrets/")) throw new Error("The keychain is locked.");
    return getItem.call(this, key);
  };
}

test("acceptance 1: a fresh account shows No cameras yet and the Add button", async ({
  openPhone,
}) => {
  const { page } = await openPhone({ viewport: { width: 320, height: 568 } });
  await expect(button(page, "New here? Sign up")).toBeInViewport();
  await button(page, "New here? Sign up").click();
  await expectAccessible(page);
  await field(page, "Email").fill("  Wren@Example.ORG ");
  await field(page, "Password").fill("under the hedge");
  await button(page, "Create account").click();

  await expect(page.getByText("No cameras yet")).toBeVisible();
  await expect(button(page, "Add camera")).toBeVisible();
  await expectAccessible(page);

  await button(page, "I was invited to one").click();
  await expect(page.getByText("Confirm your email")).toBeVisible();
  await page.getByRole("tab", { name: "Cameras" }).click();

  await page.addInitScript(lockKeychain);
  await page.reload();
  await expect(page.getByText("Could not open your cameras")).toBeVisible();
  await expectAccessible(page);
  await page.evaluate(() => window.unlockKeychain());
  await button(page, "Try again").click();
  await expect(page.getByText("No cameras yet")).toBeVisible();
});

test("signing in shows each fault inline and keeps what was typed", async ({
  stack,
  openPhone,
}) => {
  const account = await makeAccount(stack);
  const { page, set } = await openPhone();

  await field(page, "Email").fill("not an address");
  await field(page, "Password").fill("not the password");
  await button(page, "Sign in").click();
  await expect(field(page, "Email")).toHaveAttribute("aria-invalid", "true");

  await field(page, "Email").fill(account.email.toUpperCase());
  await button(page, "Sign in").click();
  await expect(page.getByRole("alert")).toContainText(/password/i);

  await set({ airplaneMode: true });
  await field(page, "Password").fill(account.password);
  await button(page, "Sign in").click();
  await expect(page.getByRole("alert")).toContainText(
    /internet|online|connection/i,
  );

  await set({ airplaneMode: false });
  await button(page, "Sign in").click();
  await expect(page.getByText("No cameras yet")).toBeVisible();
});

test("an emailed code signs in, pasted with a space after a wrong code", async ({
  stack,
  openPhone,
}) => {
  const { page } = await openPhone();
  await field(page, "Email").fill("Robin@example.org");
  await button(page, "Email me a code instead").click();
  await button(page, "Send code").click();

  const mail = await stack.inbox.waitFor(
    ({ to }) => to === "robin@example.org",
  );
  const [code] = mail.subject.match(/\d{6}/);
  await field(page, "Code").fill(code === "000000" ? "000001" : "000000");
  await button(page, "Sign in").click();
  await expect(page.getByRole("alert")).toContainText(/code/i);
  await expectAccessible(page);

  await field(page, "Code").press("End");
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);
  await button(page, "Sign in").click();
  await expect(page.getByText("No cameras yet")).toBeVisible();
});

test("lists show a loading state only while the first sync is running", async ({
  stack,
  openPhone,
}) => {
  const account = await makeAccount(stack);
  const { page, set } = await openPhone();
  await page.route(/\/sync\?/, () => {});
  await signIn(page, account);

  await expect(shown(page, "Fetching your cameras…")).toBeVisible();
  await openTab(page, "Sites");
  await expect(shown(page, "Fetching your sites…")).toBeVisible();
  await openTab(page, "Invitations");
  await expect(shown(page, "Looking for invitations")).toBeVisible();

  await set({ airplaneMode: true });
  await expect(shown(page, "No invitations")).toBeVisible();
});

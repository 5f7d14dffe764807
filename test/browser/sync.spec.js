import { giveCamera, makeAccount } from "../../dev/seed/index.js";
import { cameraUpdate, edit } from "../support/edits.js";
import { button, field, openTab, shown } from "./support/controls.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";
import { signIn } from "./support/phone.js";

const card = (page, name) => button(page, new RegExp(`^${name}`));
const syncLine = (page) => button(page, /Show sync details$/);

async function accountWithCamera(stack) {
  const account = await makeAccount(stack);
  const { cameraId } = await giveCamera(stack, account, { name: "Old oak" });
  const camerasOnServer = async () => [
    ...(await account.pull()).camera.values(),
  ];
  return { account, cameraId, camerasOnServer };
}

async function renameOnDashboard(page, name) {
  await card(page, "Old oak").click();
  await button(page, "Camera options").click();
  await button(page, "Rename or move").click();
  await field(page, "Camera name").fill(name);
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name })).toBeVisible();
}

async function rename(page, name) {
  await renameOnDashboard(page, name);
  await button(page, "Back").click();
}

test("acceptance 10: a rename on device A shows on device B after a refresh", async ({
  stack,
  openPhone,
}) => {
  const { account, cameraId } = await accountWithCamera(stack);
  const [a, b] = await Promise.all([openPhone({ account }), openPhone()]);
  // B hears nothing by itself, so that it is the refresh that brings the name.
  await b.page.route(/\/sync\?.*wait=[1-9]/, () => {});
  await signIn(b.page, account);
  await expect(card(b.page, "Old oak")).toBeVisible();

  await rename(a.page, "Heron bend");
  await expect(syncLine(a.page)).toHaveText(/Synced just now$/);
  await button(b.page, "Refresh").click();
  await expect(card(b.page, "Heron bend")).toBeVisible();

  // A, which is left alone, needs no refresh.
  await account.push(cameraUpdate(cameraId, { name: "Weir" }, 2));
  await expect(card(a.page, "Weir")).toBeVisible();
});

test("acceptance 11: a rename in airplane mode syncs on reconnecting, with no duplicate", async ({
  stack,
  openPhone,
}) => {
  const { account, camerasOnServer } = await accountWithCamera(stack);
  const [a, b] = await Promise.all([
    openPhone({ account }),
    openPhone({ account }),
  ]);
  await expect(syncLine(a.page)).toContainText("Synced");

  await a.set({ airplaneMode: true });
  await rename(a.page, "Heron bend");
  await a.page.reload();
  await expect(card(a.page, "Heron bend")).toContainText("Waiting to sync");
  await expect(syncLine(a.page)).toContainText("Offline · 1 change waiting");
  await syncLine(a.page).click();
  await expect(shown(a.page, "Rename “Old oak” to “Heron bend”")).toBeVisible();
  await expectAccessible(a.page);
  await button(a.page, "Close").click();

  await a.set({ airplaneMode: false });
  await expect(syncLine(a.page)).toHaveText(/Synced just now$/);
  await expect(card(b.page, "Heron bend")).toHaveCount(1);
  await expect(card(b.page, "Old oak")).toHaveCount(0);
  expect(await camerasOnServer()).toMatchObject([{ name: "Heron bend" }]);
});

test("acceptance 11: a rename whose reply was lost is not applied twice", async ({
  stack,
  openPhone,
}) => {
  const { account, cameraId, camerasOnServer } = await accountWithCamera(stack);
  const [a, b] = await Promise.all([
    openPhone({ account }),
    openPhone({ account }),
  ]);
  await expect(syncLine(a.page)).toContainText("Synced");
  await a.set({ airplaneMode: true });
  await rename(a.page, "Heron bend");

  async function loseReply(route) {
    await a.set({ airplaneMode: true });
    await route.fetch();
  }
  await a.page.route(/\/sync$/, loseReply, { times: 1 });
  await a.set({ airplaneMode: false });
  await expect(card(b.page, "Heron bend")).toBeVisible();
  await expect(syncLine(a.page)).toContainText("1 change waiting");

  await account.push(cameraUpdate(cameraId, { name: "Weir" }, 2));
  await a.set({ airplaneMode: false });

  await expect(syncLine(a.page)).toHaveText(/Synced just now$/);
  await expect(card(a.page, "Weir")).toBeVisible();
  expect(await camerasOnServer()).toMatchObject([{ name: "Weir", version: 3 }]);
});

test("a conflict rolls back where it was made, and one tap applies it again", async ({
  stack,
  openPhone,
}) => {
  const { account, cameraId, camerasOnServer } = await accountWithCamera(stack);
  const { page, set } = await openPhone({ account });
  await expect(syncLine(page)).toContainText("Synced");
  await set({ airplaneMode: true });
  await account.push(cameraUpdate(cameraId, { name: "Weir" }));
  await renameOnDashboard(page, "Heron bend");

  await set({ airplaneMode: false });
  await expect(page.getByRole("heading", { name: "Weir" })).toBeVisible();
  await expect(page.getByRole("alert")).toContainText(
    "changed on another phone",
  );
  await expectAccessible(page);

  await button(page, "Apply again").click();
  await expect(page.getByRole("alert")).toHaveCount(0);
  await expect.poll(camerasOnServer).toMatchObject([{ name: "Heron bend" }]);
});

test("a camera removed elsewhere closes its open screen and leaves nothing stored", async ({
  stack,
  openPhone,
}) => {
  const { account, cameraId } = await accountWithCamera(stack);
  const { page } = await openPhone({ account });
  const stored = () => page.evaluate(() => Object.values(localStorage).join());
  await card(page, "Old oak").click();
  await expect.poll(stored).toMatch(/Old oak/);

  await account.push(edit("camera.remove", cameraId));

  await expect(shown(page, "No cameras yet")).toBeVisible();
  await expect.poll(stored).not.toMatch(/Old oak|sealedSecret/);
});

test("a 401 leads to Sign in, and the waiting change is sent afterwards", async ({
  stack,
  openPhone,
}) => {
  const { account, camerasOnServer } = await accountWithCamera(stack);
  const { page, set } = await openPhone({ account });
  await expect(syncLine(page)).toContainText("Synced");
  await set({ airplaneMode: true });
  await rename(page, "Heron bend");
  await openTab(page, "Account");
  await button(page, "Sign out").click();
  await expect(page.getByRole("alertdialog")).toBeVisible();
  // Setting a password ends every other session.
  const { password } = account;
  await account.request("PUT", "/account/password", {
    password,
    currentPassword: password,
  });

  await set({ airplaneMode: false });
  await expect(field(page, "Email")).toHaveValue(account.email);
  await expect(page.getByRole("alertdialog")).toBeHidden();
  await signIn(page, account);

  await expect.poll(camerasOnServer).toMatchObject([{ name: "Heron bend" }]);
});

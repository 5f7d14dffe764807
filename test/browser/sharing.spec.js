import { backendOf, giveCamera, makeAccount } from "../../dev/seed/index.js";
import { invite, signUp } from "../support/accounts.js";
import { ownerWithCamera, rowOf, sharedCamera } from "../support/scenes.js";
import { answer, button, field, shown } from "./support/controls.js";
import { openCameraScreen } from "./support/dashboard.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";
import { confirmByEmailedCode } from "./support/mail.js";

const ABOVE_KEYBOARD = { width: 375, height: 380 };

async function sendInvite(page, email, role) {
  await button(page, "Invite").click();
  await field(page, "Email").fill(email);
  await page.getByRole("radio", { name: role }).click();
  await button(page, "Send invite").click();
}

test("acceptance 9: an invited viewer sees the camera, but no Settings or Sharing", async ({
  stack,
  openPhone,
}) => {
  const { owner } = await ownerWithCamera(backendOf(stack));
  const { page } = await openPhone({ account: owner });
  await openCameraScreen(page, "Sharing");
  await sendInvite(page, " Robin@Example.test ", "Viewer");
  await expect(button(page, "Revoke robin@example.test")).toBeVisible();
  await expectAccessible(page);

  const mail = await stack.inbox.waitFor(
    ({ to }) => to === "robin@example.test",
  );
  const link = new URL(mail.text.match(/^http\S+/m)[0]);
  const { page: guest } = await openPhone({ path: link.pathname });
  await button(guest, "New here? Sign up").click();
  await field(guest, "Email").fill("robin@example.test");
  await field(guest, "Password").fill("under the hedge");
  await button(guest, "Create account").click();

  await expect(shown(guest, "Confirm your email")).toBeVisible();
  await expect(shown(guest, "Badger sett")).toBeHidden();
  await expectAccessible(guest);
  await confirmByEmailedCode(guest, stack.inbox);
  await expect(button(guest, "Accept Badger sett")).toBeVisible();
  await expectAccessible(guest);
  await button(guest, "Accept Badger sett").click();

  await button(guest, /^Badger sett.*Viewer/).click();
  await expect(button(guest, /^Placement/)).toBeVisible();
  await expect(button(guest, /^(Settings|Sharing)/)).toHaveCount(0);
  await expect(button(page, /^robin@example.test.*Viewer/)).toBeVisible();
  await expect(shown(page, "Pending invites")).toBeHidden();
});

test("the owner changes a member's role, then removes them", async ({
  stack,
  openPhone,
}) => {
  const { owner, member } = await sharedCamera(backendOf(stack), "viewer");
  const { page } = await openPhone({ account: owner });
  const memberAs = (role) =>
    button(page, new RegExp(`^${member.email}.*${role}`));
  await openCameraScreen(page, "Sharing");

  await memberAs("Viewer").click();
  await page.getByRole("radio", { name: "Operator" }).click();
  await expectAccessible(page);
  await button(page, "Change role").click();

  await memberAs("Operator").click();
  await button(page, "Remove member").click();
  await answer(page, "Remove");
  await expect(shown(page, "The camera has not heard")).toBeVisible();
  await expect(shown(page, member.email)).toHaveCount(0);
  expect((await member.pull()).camera.size).toBe(0);
});

test("an invite is refused for a member, keeps its text offline, and can be revoked", async ({
  stack,
  openPhone,
}) => {
  const { owner, member } = await sharedCamera(backendOf(stack));
  const { page, set } = await openPhone({
    account: owner,
    viewport: ABOVE_KEYBOARD,
  });
  await openCameraScreen(page, "Sharing");

  await sendInvite(page, member.email.toUpperCase(), "Operator");
  await expect(page.getByRole("alert")).toContainText("already has access");
  await expect(page.getByRole("alert")).toBeInViewport();
  await expect(button(page, "Send invite")).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await set({ airplaneMode: true });
  await field(page, "Email").fill("wren@example.test");
  await button(page, "Send invite").click();
  await expect(page.getByRole("alert")).toContainText("internet");

  await set({ airplaneMode: false });
  await button(page, "Send invite").click();
  await expect(shown(page, "Operator · Expires")).toBeVisible();
  await button(page, "Revoke wren@example.test").click();
  await answer(page, "Revoke");
  await expect(shown(page, "Pending invites")).toBeHidden();
});

test("a banner announces an invitation, which can be declined", async ({
  stack,
  openPhone,
}) => {
  const { owner, cameraId } = await ownerWithCamera(backendOf(stack));
  const guest = await signUp(backendOf(stack), { proven: true });
  const { page } = await openPhone({ account: guest });

  const inviteId = await invite(owner, cameraId, guest);
  await expect(shown(page, "1 invitation waiting")).toBeVisible();
  await button(page, "View").click();
  await button(page, "Decline Badger sett").click();
  await answer(page, "Decline");

  await expect(shown(page, "No invitations")).toBeVisible();
  expect((await rowOf(owner, "invite", inviteId)).status).toBe("declined");
});

test("a member leaves a camera", async ({ stack, openPhone }) => {
  const { owner, member } = await sharedCamera(backendOf(stack));
  const { page } = await openPhone({ account: member });

  await button(page, /^Badger sett/).click();
  await button(page, "Camera options").click();
  await button(page, "Leave camera").click();
  await answer(page, "Leave");

  await expect(shown(page, "No cameras yet")).toBeVisible();
  expect((await owner.pull()).membership.size).toBe(1);
});

test("on a camera's hotspot, Sharing offers the way back to the internet", async ({
  stack,
  openPhone,
}) => {
  const account = await makeAccount(stack);
  await giveCamera(stack, account, { network: false });
  const { page } = await openPhone({ account });
  await openCameraScreen(page, "Files");
  await button(page, "Connect WiFi").click();
  await expect(shown(page, "No files on card")).toBeVisible();
  await button(page, "Back").click();
  await button(page, /^Sharing/).click();

  await expect(shown(page, "A camera's WiFi has no internet.")).toBeVisible();
  await sendInvite(page, "wren@example.test", "Viewer");
  await button(page.getByRole("dialog"), "Leave camera WiFi").click();
  await expect(shown(page, "needs the internet")).toBeHidden();
  await button(page, "Send invite").click();
  await expect(shown(page, "Pending invites")).toBeVisible();
});

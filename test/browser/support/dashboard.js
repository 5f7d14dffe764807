import { expect } from "@playwright/test";
import {
  giveCamera,
  makeAccount,
  shareCamera,
} from "../../../dev/seed/index.js";
import { button } from "./controls.js";

export const CAMERA_NAME = "Heron bend";

export const openCamera = (page) =>
  page.getByRole("button", { name: CAMERA_NAME }).first().click();

/** From the Camera list to one of the screens behind the scene's camera. */
export async function openCameraScreen(page, screen) {
  await button(page, /^Badger sett/).click();
  await button(page, new RegExp(`^${screen}`)).click();
  await expect(
    page.getByRole("heading", { name: screen, exact: true }),
  ).toBeVisible();
}

/** An owner with one camera on the local network. `options` go to the simulated camera. */
export async function ownerWithCamera(stack, options) {
  const account = await makeAccount(stack);
  const given = await giveCamera(stack, account, {
    name: CAMERA_NAME,
    network: true,
    ...options,
  });
  return { account, ...given };
}

/** From the camera list to its dashboard, with WiFi up. */
export async function connectCamera(page) {
  await openCamera(page);
  await button(page, "Connect").click();
  await page.getByText("Connected by WiFi").waitFor();
}

/** A phone on the dashboard of a new camera that uses its hotspot, not yet connected. */
export async function openDashboard(
  { stack, openPhone },
  { role = "owner", camera: options } = {},
) {
  const given = await ownerWithCamera(stack, { network: false, ...options });
  const { account: owner, cameraId, camera } = given;

  const account = role === "owner" ? owner : await makeAccount(stack);
  if (account !== owner) {
    await shareCamera(stack, { owner, cameraId, member: account, role });
  }

  const phone = await openPhone({ account });
  await openCamera(phone.page);
  return { ...phone, account, camera };
}

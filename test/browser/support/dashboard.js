import { makeAccount, shareCamera } from "../../../dev/seed/index.js";
import { CAMERA_NAME, ownerWithCamera } from "./files.js";

export const openCamera = (page) =>
  page.getByRole("button", { name: CAMERA_NAME }).first().click();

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

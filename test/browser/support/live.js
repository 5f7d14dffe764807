import { expect } from "@playwright/test";

export const livePicture = (page) =>
  page.getByTitle("Live picture").contentFrame().locator("canvas");

/** Waits until the picture is called live and its pixels have changed. */
export async function expectVideoPlaying(page) {
  await expect(page.getByText("Live", { exact: true })).toBeVisible();
  const pixels = () =>
    livePicture(page).evaluate((canvas) => canvas.toDataURL("image/jpeg"));
  const before = await pixels();
  await expect.poll(async () => (await pixels()) !== before).toBe(true);
}

/** From a camera's dashboard, with no WiFi link yet. */
export async function openLiveView(page) {
  await page.getByRole("button", { name: "Live view" }).click();
  await page.getByRole("button", { name: "Connect WiFi" }).click();
  await expectVideoPlaying(page);
}

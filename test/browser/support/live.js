import { expect } from "@playwright/test";

const STEPS = 8;
const POINTS_PER_STEP = 12;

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

/** Touches the middle of an element. `fingersAt(step)` gives each finger's offset from there. */
async function moveFingers(page, locator, fingersAt) {
  const { x, y, width, height } = await locator.boundingBox();
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, offsets) =>
    devtools.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: offsets.map((offset, id) => ({
        id,
        x: x + width / 2 + offset,
        y: y + height / 2,
      })),
    });

  await touch("touchStart", fingersAt(1));
  for (let step = 2; step <= STEPS; step += 1) {
    await touch("touchMove", fingersAt(step));
  }
  await touch("touchEnd", []);
  await devtools.detach();
}

export const pinch = (page, locator) =>
  moveFingers(page, locator, (step) => [
    -step * POINTS_PER_STEP,
    step * POINTS_PER_STEP,
  ]);

export const dragRight = (page, locator) =>
  moveFingers(page, locator, (step) => [step * POINTS_PER_STEP]);

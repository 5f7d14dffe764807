const STEPS = 8;
const POINTS_PER_STEP = 12;

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Touches the middle of an element. `fingersAt(step)` gives each finger's offset from there. */
async function moveFingers(page, locator, fingersAt) {
  const [x, y] = await centreOf(locator);
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, offsets) =>
    devtools.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: offsets.map((offset, id) => ({
        id,
        x: x + offset,
        y,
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

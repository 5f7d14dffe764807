import { button } from "./support/controls.js";
import { openDashboard } from "./support/dashboard.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";
import { dragRight, pinch } from "./support/gestures.js";
import { expectVideoPlaying, openLiveView } from "./support/live.js";
import { setVisibility } from "./support/phone.js";

const HOUR_MS = 3_600_000;

async function watch(fixtures, options) {
  const scene = await openDashboard(fixtures, options);
  await openLiveView(scene.page);
  return scene;
}

const openStreams = (camera) => expect.poll(() => camera.describe().streams);

async function figure(page, name) {
  const text = await page.getByText(new RegExp(`^${name} \\d`)).textContent();
  return Number(/[\d.]+/.exec(text)[0]);
}

test("live view asks for WiFi, then plays on through a snapshot and a recording", async ({
  stack,
  openPhone,
}) => {
  const { page, camera } = await openDashboard(
    { stack, openPhone },
    { camera: { clockOffsetMs: -HOUR_MS } },
  );
  await button(page, "Connect").click();
  await expect(page.getByText("Connected by Bluetooth")).toBeVisible();
  await button(page, "Live view").click();
  await expect(page.getByText("WiFi is needed to watch live")).toBeVisible();
  await button(page, "Connect WiFi").click();

  await expectVideoPlaying(page);
  expect(await figure(page, "Latency")).toBeLessThan(HOUR_MS / 100);
  expect(await figure(page, "Bitrate")).toBeGreaterThan(0);

  // Under load, start-up or axe can exceed the stall timeout and cause a reconnect.
  const streamCount = camera.count("stream");
  await button(page, "Snapshot").click();
  await expect.poll(() => camera.card.files.length).toBe(1);
  await button(page, "Record").click();
  await expect(page.getByRole("timer")).toContainText(/0:0[1-9]/);
  await button(page, "Stop recording").click();
  await expect
    .poll(() => camera.card.files.map(({ type }) => type))
    .toEqual(["image", "video"]);

  await expectVideoPlaying(page);
  expect(camera.count("stream")).toBe(streamCount);
  await expectAccessible(page);
});

test("the picture pinches, drags and resets, for a viewer too, who cannot capture", async ({
  stack,
  openPhone,
}) => {
  const { page } = await watch({ stack, openPhone }, { role: "viewer" });
  await expect(button(page, "Snapshot")).toBeHidden();
  await expect(button(page, "Record")).toBeHidden();

  const content = page.getByTestId("zoom-content");
  const frame = content.locator("..");
  const zoom = () =>
    content.evaluate((element) => {
      const { a, e } = new DOMMatrix(getComputedStyle(element).transform);
      return { scale: a, x: e };
    });

  await pinch(page, frame);
  await expect.poll(async () => (await zoom()).scale).toBeGreaterThan(1.5);
  // Set when the pan handler is enabled, one frame after the pinch ends.
  await expect(frame).toHaveCSS("touch-action", "none");
  const pinched = await zoom();
  await dragRight(page, frame);
  await expect
    .poll(async () => (await zoom()).x)
    .toBeGreaterThan(pinched.x + 20);

  await frame.dblclick();
  await expect.poll(zoom).toEqual({ scale: 1, x: 0 });
});

test("a dead stream is retried three times, and then offers Try again", async ({
  stack,
  openPhone,
}) => {
  const { page, camera } = await openDashboard({ stack, openPhone });
  camera.addFault({ on: "stream", kind: "error", times: Infinity });
  await button(page, "Live view").click();
  await button(page, "Connect WiFi").click();

  await expect(page.getByText("Reconnecting…")).toBeVisible();
  await button(page, "Try again").waitFor();
  expect(camera.count("stream")).toBe(1 + 3);
  await expectAccessible(page);

  camera.clearFaults();
  await button(page, "Try again").click();
  await expectVideoPlaying(page);
});

test("the picture comes back after a silent freeze, and after the hotspot has closed", async ({
  stack,
  openPhone,
}) => {
  const { page, camera } = await watch({ stack, openPhone });

  camera.freezeStream(true);
  await expect(page.getByText("Reconnecting…")).toBeVisible();
  await expect(page.getByText("Live", { exact: true })).toBeHidden();
  camera.freezeStream(false);
  await expectVideoPlaying(page);

  const streamsSoFar = camera.count("stream");
  camera.closeHotspot();
  await expect.poll(() => camera.count("stream")).toBeGreaterThan(streamsSoFar);
  await expectVideoPlaying(page);
});

test("the stream and the screen's wake lock end in the background and on leaving", async ({
  stack,
  openPhone,
}) => {
  const { page, camera, id } = await watch({ stack, openPhone });
  const isAwake = () => expect.poll(() => stack.phones.get(id).awake);
  await isAwake().toBe(true);

  await setVisibility(page, "hidden");
  await openStreams(camera).toBe(0);
  await setVisibility(page, "visible");
  await expectVideoPlaying(page);
  await openStreams(camera).toBe(1);

  await button(page, "Back").click();
  await openStreams(camera).toBe(0);
  await isAwake().toBe(false);
});

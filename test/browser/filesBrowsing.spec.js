import { CARD_CASES } from "../../dev/camera/index.js";
import { button } from "./support/controls.js";
import {
  CAMERA_NAME,
  connectCamera,
  ownerWithCamera,
} from "./support/dashboard.js";
import {
  advanceToStatusPoll,
  browseCard,
  browseCardWithClock,
  filesRow,
  picturesShown,
  tickableTiles,
  tiles,
} from "./support/files.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";
import { centreOf, pinch } from "./support/gestures.js";
import { expectVideoPlaying } from "./support/live.js";

const inAuckland = (wallClock, spec) => ({
  takenAtMs: Date.parse(`${wallClock}+13:00`),
  utcOffsetMinutes: 13 * 60,
  ...spec,
});

const TWO_NIGHTS = {
  files: [
    inAuckland("2025-11-02T23:40"),
    inAuckland("2025-11-03T00:17", { type: "video", seconds: 20 }),
    inAuckland("2025-11-03T06:41"),
    inAuckland("2025-11-03T06:42"),
    inAuckland("2025-11-03T06:43"),
  ],
};

// A file every 30 minutes, so the grid is the same on any date and in any time zone.
const LARGE_CARD = {
  drawn: false,
  files: Array.from({ length: 2500 }, (_, index) => ({
    takenAtMs: Date.parse("2025-09-01T00:00Z") + index * 30 * 60_000,
    utcOffsetMinutes: 0,
  })),
};

test("acceptance 5: live video plays, and a snapshot appears in Files", async ({
  stack,
  openPhone,
}) => {
  const { account } = await ownerWithCamera(stack);
  const { page } = await openPhone({ account });
  await connectCamera(page);

  await button(page, "Live view").click();
  await expectVideoPlaying(page);
  await button(page, "Snapshot").click();
  await button(page, "Back").click();
  await expect(filesRow(page)).toContainText("1 new");
  await filesRow(page).click();

  await expect(tiles(page)).toHaveAccessibleName(/^Photo, .*New/);
  await expect.poll(() => picturesShown(page)).toBe(1);
});

test("an empty card, a new capture and a missing card each show as they happen", async ({
  stack,
  openPhone,
}) => {
  const { page, camera } = await browseCardWithClock({ stack, openPhone });
  await expect(page.getByText("No files on card")).toBeVisible();

  camera.animalWalksBy({ type: "image" });
  await advanceToStatusPoll(page);
  await expect(tiles(page)).toHaveCount(1);
  await page.getByRole("radio", { name: "Videos" }).click();
  await expect(page.getByText("No videos on this card")).toBeVisible();
  await button(page, "Show all files").click();

  camera.insertCard(CARD_CASES.clockReset);
  await advanceToStatusPoll(page);
  await expect(page.getByRole("heading", { level: 2 }).first()).toHaveText(
    /1970/,
  );

  camera.ejectCard();
  await advanceToStatusPoll(page);
  await expect(page.getByRole("heading", { name: "No SD card" })).toBeVisible();
});

test("files sort into the camera's days, hours and visits, and still show with no link", async ({
  stack,
  openPhone,
}) => {
  const { page, camera, set } = await browseCard(
    { stack, openPhone },
    { card: TWO_NIGHTS },
  );
  await expect(page.getByRole("heading", { level: 2 })).toHaveText([
    "3 Nov 2025",
    "2 Nov 2025",
  ]);
  await expect(tiles(page).nth(3)).toHaveAccessibleName(/^Video, 00:17, 0:20/);
  await expect.poll(() => picturesShown(page)).toBe(5);
  await expectAccessible(page);

  const chart = page.getByRole("slider", { name: "Filter by hour" });
  const { width } = await chart.boundingBox();
  await chart.click({ position: { x: (width * 6.5) / 24, y: 20 } });
  await expect(tiles(page)).toHaveCount(3);
  await button(page, "Show all hours").click();

  await button(page, "More").click();
  await page.getByRole("switch", { name: "Group into visits" }).click();
  await button(page, "Close").click();
  await expect(tiles(page).first()).toHaveAccessibleName(/^Visit of 3 files/);
  await button(page, "Back").click();
  await expect(filesRow(page)).not.toContainText("new");

  camera.setPower(false);
  await set({ airplaneMode: true });
  await page.reload();
  await page.getByRole("button", { name: CAMERA_NAME }).click();
  await filesRow(page).click();
  await expect(page.getByText("Showing the card as it was")).toBeVisible();
  await expect(tiles(page).first()).toHaveAccessibleName(
    "Visit of 3 files, 06:43, Not saved",
  );
  await expect.poll(() => picturesShown(page)).toBe(3);
});

test("a long card is selected by drag, day or all, and scrubbed without fetching what is passed", async ({
  stack,
  openPhone,
}) => {
  const { page, camera } = await browseCard(
    { stack, openPhone },
    { card: LARGE_CARD },
  );
  await expect(page.getByText(/^2,500 files · /)).toBeVisible();

  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...points) =>
    devtools.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: points.map(([x, y]) => ({ x, y })),
    });
  const fifthTile = await centreOf(tiles(page).nth(4));
  await touch("touchStart", await centreOf(tiles(page).nth(1)));
  await expect(page.getByText(/^1 selected/)).toBeVisible();
  await touch("touchMove", fifthTile);
  await expect(page.getByText(/^4 selected/)).toBeVisible();
  await touch("touchEnd");

  await button(page, "Select all").click();
  await expect(page.getByText(/^2,500 selected/)).toBeVisible();
  await page
    .getByRole("checkbox", { name: /\d files?$/ })
    .first()
    .click();
  await expect(tickableTiles(page).first()).not.toBeChecked();
  await button(page, "Back").click();
  await expect(button(page, "Select")).toBeVisible();

  await tiles(page).first().hover();
  await page.mouse.wheel(0, 400);
  const [x, y] = await centreOf(page.getByRole("slider", { name: "Date" }));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, page.viewportSize().height - 1, { steps: 15 });
  await page.mouse.up();

  await expect(page.getByTestId("pinned-day")).toContainText(/^1 Sep 2025/);
  await expect.poll(() => picturesShown(page)).toBeGreaterThan(5);
  expect(await tiles(page).count()).toBeLessThan(60);
  expect(camera.count("thumb")).toBeLessThan(80);
});

test("a drag to the edge scrolls on, and stops selecting when it is let go", async ({
  stack,
  openPhone,
}) => {
  const { page, camera } = await browseCardWithClock(
    { stack, openPhone },
    { card: LARGE_CARD },
  );
  await expect(page.getByText(/^2,500 files · /)).toBeVisible();
  const pressedTile = await tiles(page).first().elementHandle();
  const [x, y] = await centreOf(pressedTile);
  const summary = page.getByText(/\d selected/);

  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect(summary).toBeVisible();
  const grid = await page.getByTestId("file-grid").boundingBox();
  const gridBottom = grid.y + grid.height;
  await page.mouse.move(x, gridBottom - 2, { steps: 4 });
  await expect(page.getByTestId("pinned-day")).toBeVisible();
  await pressedTile.waitForElementState("hidden");
  await page.mouse.move(x, gridBottom + 20);
  await page.mouse.up();
  const summaryAtRelease = await summary.textContent();

  await page.clock.runFor(500);
  camera.card.add({ drawn: false });
  await advanceToStatusPoll(page);
  await expect(page.getByText(/^2,501 files · /)).toBeVisible();
  await expect(summary).toHaveText(summaryAtRelease);
});

test("Latest keeps the displayed file after a new capture", async ({
  stack,
  openPhone,
}) => {
  const captureAt = (time) =>
    inAuckland(`2025-11-03T${time}`, { drawn: false });
  const { page, camera } = await browseCardWithClock(
    { stack, openPhone },
    { card: { files: [captureAt("06:41")] } },
  );
  await expect(tiles(page)).toHaveCount(1);
  await button(page, "Back").click();
  camera.card.add(captureAt("06:42"));
  await button(page, "Latest capture").click();
  await expect(page.getByText("1 of 2 on this day")).toBeVisible();

  camera.card.add(captureAt("06:43"));
  await advanceToStatusPoll(page);

  await expect(page.getByText("2 of 3 on this day")).toBeVisible();
});

test("the detail zooms a photo, swipes on, and plays and seeks a video", async ({
  stack,
  openPhone,
}) => {
  const { page } = await browseCard({ stack, openPhone }, { card: TWO_NIGHTS });
  await tiles(page).nth(2).click();
  await expect(
    page.getByRole("heading", { name: "3 Nov 2025, 06:41" }),
  ).toBeVisible();
  await expect(
    page.getByRole("img", { name: "Photo IMG_0003.JPG" }),
  ).toBeVisible();
  await expectAccessible(page);

  const pager = page.getByTestId("pager");
  const scale = () =>
    page
      .getByTestId("zoom-content")
      .evaluate((layer) => new DOMMatrix(getComputedStyle(layer).transform).a);
  await pinch(page, pager);
  await expect.poll(scale).toBeGreaterThan(1.2);
  await pager.dblclick();
  await expect.poll(scale).toBe(1);
  // Set when the swipe handler is enabled again.
  await expect(pager).toHaveCSS("touch-action", "none");

  const [x, y] = await centreOf(pager);
  await page.mouse.move(x + 120, y);
  await page.mouse.down();
  await page.mouse.move(x - 120, y, { steps: 6 });
  await page.mouse.up();
  await button(page, "Play video").click();

  const video = page.locator("video");
  const playedSeconds = () => video.evaluate((player) => player.currentTime);
  await expect.poll(playedSeconds).toBeGreaterThan(0);
  const target = await video.evaluate(async (player) => {
    player.pause();
    player.currentTime = player.duration - 1;
    await new Promise((resolve) => player.addEventListener("seeked", resolve));
    return player.duration - 1;
  });
  expect(await playedSeconds()).toBeCloseTo(target);
});

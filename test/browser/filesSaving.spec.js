import { button } from "./support/controls.js";
import { connectCamera } from "./support/dashboard.js";
import {
  browseCard,
  expectGalleryToHold,
  noiseCard,
  saveNew,
  selectTiles,
  tiles,
} from "./support/files.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";
import { setVisibility } from "./support/phone.js";

test("Save new rechecks free space on return to the foreground", async ({
  stack,
  openPhone,
}) => {
  const { page, set } = await browseCard(
    { stack, openPhone },
    { card: noiseCard(4) },
  );
  await expect(tiles(page)).toHaveCount(4);
  await set({ freeBytes: 500_000 });
  await button(page, "Save new").click();
  await expect(page.getByText(/4 files · 800 kB · about/)).toBeVisible();
  await expect(page.getByRole("alert")).toContainText("only 500 kB free");
  await expect(button(page, "Save 4 files")).toBeDisabled();

  await setVisibility(page, "hidden");
  await set({ freeBytes: 8e9 });
  await setVisibility(page, "visible");
  await expect(button(page, "Save 4 files")).toBeEnabled();
});

test("Save new copies every byte through faults, and saves twice only when asked", async ({
  stack,
  openPhone,
}) => {
  const { page, camera } = await browseCard(
    { stack, openPhone },
    { card: noiseCard(4) },
  );
  await expect(tiles(page)).toHaveCount(4);
  camera.addFault({ on: "file", kind: "damage" });
  camera.addFault({ on: "file", kind: "cut", afterBytes: 5000, skip: 1 });
  await saveNew(page);
  await expect(page.getByText("4 files saved")).toBeVisible();
  await expect(button(page, "All saved")).toBeDisabled();
  const { files } = camera.card;
  await expectGalleryToHold(stack, camera, files);

  await button(page, "Dismiss").click();
  await selectTiles(page, 0);
  await button(page, "Save again").click();
  await expect(page.getByText("1 file saved")).toBeVisible();
  await expectGalleryToHold(stack, camera, [...files, files.at(-1)]);
});

test("the queue follows the user about, pauses, outlives the app and reports a bad file", async ({
  stack,
  openPhone,
}) => {
  const good = { drawn: false, size: 400_000 };
  const { page, camera, id } = await browseCard(
    { stack, openPhone },
    { card: { files: [good, good, { ...good, unreadable: true }, good] } },
  );
  const isAwake = () => stack.phones.get(id).awake;
  await expect(tiles(page)).toHaveCount(4);
  camera.tune({ bytesPerSecond: 10_000 });
  await saveNew(page);

  await button(page, "Back").click();
  await button(page, "Live view").click();
  await expect(page.getByRole("region", { name: "Downloads" })).toBeHidden();
  await button(page, "Back").click();
  await button(page, "Back").click();
  await expect(page.getByText(/^Saving \d of 4/)).toBeVisible();
  await expect.poll(isAwake).toBe(true);
  await button(page, "Pause saving").click();
  await expect.poll(isAwake).toBe(false);
  const requestCount = camera.count("file");
  await button(page, "Resume saving").click();
  await expect.poll(isAwake).toBe(true);
  // The next request follows the write of the resumed state, which a reload would abort.
  await expect.poll(() => camera.count("file")).toBeGreaterThan(requestCount);

  await page.reload();
  await expect(page.getByText(/^\d files waiting/)).toBeVisible();
  camera.tune({ bytesPerSecond: null });
  await connectCamera(page);
  await page.getByRole("button", { name: "3 saved · 1 failed" }).click();
  await expect(page.getByText("IMG_0003.JPG")).toBeVisible();
  await expect(button(page, "Retry 1 file")).toBeVisible();
  await expectAccessible(page);
  const readable = camera.card.files.filter((file) => !file.unreadable);
  await expectGalleryToHold(stack, camera, readable);
});

test("under Not saved, a tile that has just been saved opens its own file", async ({
  stack,
  openPhone,
}) => {
  const { page, camera } = await browseCard(
    { stack, openPhone },
    { card: { drawn: false, files: [{ size: 50e6 }, { size: 1000 }] } },
  );
  await page.getByRole("radio", { name: "Not saved" }).click();
  camera.tune({ bytesPerSecond: 200_000 });
  await saveNew(page);
  await expect(tiles(page).first()).toHaveAccessibleName(/, Saved$/);

  await tiles(page).first().click();

  await expect(
    page.getByRole("heading", { name: "IMG_0002.JPG" }),
  ).toBeVisible();
});

test("with the gallery denied, files are kept in the app to be seen, shared, deleted and moved", async ({
  stack,
  openPhone,
}) => {
  const { page, camera, set, id } = await browseCard(
    { stack, openPhone },
    { card: { files: new Array(3).fill({ takenAtMs: Date.now() }) } },
    { permissions: { photos: "denied" } },
  );
  const [oldest, middle] = camera.card.files;
  await saveNew(page);
  await page.getByRole("button", { name: "3 kept in the app" }).click();
  camera.setPower(false);
  await button(page, "View").click();
  await expect(tiles(page)).toHaveCount(3);
  await expectAccessible(page);

  await tiles(page).first().click();
  await expect(
    page.getByRole("img", { name: "Photo IMG_0003.JPG" }),
  ).toBeVisible();
  await button(page, "Share").click();
  await expect.poll(() => stack.phones.get(id).shared?.length).toBe(1);
  await button(page, "Delete").click();
  await button(page.getByRole("alertdialog"), "Delete").click();
  await expect(
    page.getByRole("heading", { name: "IMG_0002.JPG" }),
  ).toBeVisible();
  await button(page, "Back").click();

  await button(page, "Move all to gallery").click();
  await expect(page.getByText("2 files not moved")).toBeVisible();
  await expect(button(page, "Open settings")).toBeVisible();
  await button(page, "Close").click();
  await set({ permissions: { photos: "granted" } });
  await button(page, "Move all to gallery").click();
  await expect(page.getByText("Nothing kept here")).toBeVisible();
  await expectGalleryToHold(stack, camera, [oldest, middle]);
});

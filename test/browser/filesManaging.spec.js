import { makeAccount, shareCamera } from "../../dev/seed/index.js";
import { button } from "./support/controls.js";
import { ownerWithCamera } from "./support/dashboard.js";
import {
  browseCard,
  confirmDelete,
  noiseCard,
  openFiles,
  saveNew,
  selectTiles,
  tickableTiles,
  tiles,
} from "./support/files.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";

const namesOn = (camera) => camera.card.files.map((file) => file.name);

async function sharedWithViewer(stack, card) {
  const {
    account: owner,
    cameraId,
    camera,
  } = await ownerWithCamera(stack, { card });
  const viewer = await makeAccount(stack);
  await shareCamera(stack, { owner, cameraId, member: viewer, role: "viewer" });
  return { owner, viewer, camera };
}

test("acceptance 6: deleting 1 of 3 photos leaves 2 after a refresh", async ({
  stack,
  openPhone,
}) => {
  const { page, camera } = await browseCard(
    { stack, openPhone },
    { card: noiseCard(3) },
  );
  await expect(tiles(page)).toHaveCount(3);

  await selectTiles(page, 1);
  await expectAccessible(page);
  await button(page, "Delete").click();
  await button(page.getByRole("alertdialog"), "Cancel").click();
  expect(namesOn(camera)).toHaveLength(3);

  await button(page, "Delete").click();
  await confirmDelete(page, "It is not saved on this phone");
  await button(page, "Refresh").click();
  await expect(button(page, "Refresh")).toBeEnabled();
  await expect(tiles(page)).toHaveCount(2);
  expect(namesOn(camera)).toEqual(["IMG_0001.JPG", "IMG_0003.JPG"]);
});

test("a delete survives a lost reply, names the file that stayed, and spares a later capture", async ({
  stack,
  openPhone,
}) => {
  const { page, camera } = await browseCard(
    { stack, openPhone },
    { card: { drawn: false, files: [{}, { locked: true }, {}] } },
  );
  await selectTiles(page);
  await button(page, "Select all").click();
  camera.animalWalksBy({ type: "image" });
  camera.addFault({ on: "camera.delete", kind: "loseReply" });
  await button(page, "Delete").click();
  await confirmDelete(page, "3 of them are not saved");

  const report = page.getByRole("dialog", { name: "1 file not deleted" });
  await expect(report).toContainText("IMG_0002.JPG");
  await button(page, "Close").click();
  await expect(tickableTiles(page)).toHaveCount(2);
  await expect(page.getByText(/^1 selected/)).toBeVisible();
  expect(namesOn(camera)).toEqual(["IMG_0002.JPG", "IMG_0004.JPG"]);
});

test("Free up space offers only checked copies, and older ones need their own tick", async ({
  stack,
  openPhone,
}) => {
  const { owner, camera } = await sharedWithViewer(stack, {
    ...noiseCard(4),
    fileBytes: 2e6,
    totalBytes: 20e6,
  });
  const { page } = await openPhone({ account: owner });
  async function connectAndSave(tileIndex) {
    await openFiles(page);
    await selectTiles(page, tileIndex);
    await button(page, "Save").click();
    await expect(tiles(page).nth(tileIndex)).toHaveAccessibleName(/, Saved$/);
  }
  await connectAndSave(3);
  await page.reload();
  await connectAndSave(2);

  await button(page, "More").click();
  await page.getByRole("button", { name: /^Free up space/ }).click();
  const older = page.getByRole("checkbox", { name: /earlier 1 file/ });
  await expect(
    page.getByRole("checkbox", { name: /phone 1 file/ }),
  ).toBeChecked();
  await expect(older).not.toBeChecked();
  await expect(page.getByText("The others may have no copy")).toBeVisible();
  await expect(page.getByText("SD card 40% full")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Free up 2 MB").click();
  await confirmDelete(page, "It is saved on this phone");
  await expect(page.getByText("SD card 30% full")).toBeVisible();
  expect(namesOn(camera)).toContain("IMG_0001.JPG");

  await older.click();
  await button(page, "Free up 2 MB").click();
  await confirmDelete(page, "It is saved on this phone");
  await expect(page.getByText("No saved files on the card")).toBeVisible();
  expect(namesOn(camera)).toEqual(["IMG_0003.JPG", "IMG_0004.JPG"]);
});

test("Free up space offers files that finish saving while it is open", async ({
  stack,
  openPhone,
}) => {
  const { page, camera } = await browseCard(
    { stack, openPhone },
    { card: noiseCard(2) },
  );
  const removeFault = camera.addFault({
    on: "file",
    kind: "silence",
    times: Infinity,
  });
  await saveNew(page);
  await button(page, "Pause saving").click();
  await button(page, "More").click();
  await button(page, /^Free up space/).click();
  await expect(page.getByText("No saved files on the card")).toBeVisible();

  removeFault();
  await button(page, "Resume saving").click();

  await expect(button(page, "Free up 400 kB")).toBeVisible();
});

test("a failed delete is reported after the user has left the selection", async ({
  stack,
  openPhone,
}) => {
  const { page, camera } = await browseCard(
    { stack, openPhone },
    { card: { drawn: false, files: [{ locked: true }] } },
  );
  camera.addFault({ on: "camera.delete", kind: "silence" });
  await selectTiles(page, 0);
  await button(page, "Delete").click();
  await confirmDelete(page, "It is not saved");
  await button(page, "Done").click();
  await expect.poll(() => camera.count("camera.delete")).toBeGreaterThan(0);

  camera.dropLinks("wifi");

  await expect(page.getByText("1 file not deleted")).toBeVisible();
});

test("a viewer saves files but is offered no way to delete them", async ({
  stack,
  openPhone,
}) => {
  const { viewer } = await sharedWithViewer(stack, noiseCard(2));
  const { page } = await openPhone({ account: viewer });
  await openFiles(page);
  await saveNew(page);
  await expect(page.getByText("2 files saved")).toBeVisible();

  await button(page, "More").click();
  await expect(page.getByText("Group into visits")).toBeVisible();
  await expect(page.getByText("Free up space")).toBeHidden();
  await button(page, "Close").click();

  await selectTiles(page, 0);
  await expect(button(page, "Share")).toBeVisible();
  await expect(button(page, "Delete")).toBeHidden();
});

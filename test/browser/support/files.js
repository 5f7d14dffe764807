import { hash } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { HEARTBEAT_MS } from "@gloaming/modules/camera-link";
import { expect } from "@playwright/test";
import { button } from "./controls.js";
import { connectCamera, ownerWithCamera } from "./dashboard.js";

const TILE_NAME = /^(Photo|Video|Visit of \d+ files), \d\d:\d\d/;

export const tiles = (page) => page.getByRole("button", { name: TILE_NAME });

export const tickableTiles = (page) =>
  page.getByRole("checkbox", { name: TILE_NAME });

export const filesRow = (page) => page.getByRole("button", { name: /^Files/ });

export async function openFiles(page) {
  await connectCamera(page);
  await filesRow(page).click();
}

/** A new owner's phone, on the Files screen of a new camera. */
export async function browseCard(
  { stack, openPhone },
  cameraOptions,
  conditions,
) {
  const owner = await ownerWithCamera(stack, cameraOptions);
  const phone = await openPhone({ account: owner.account, conditions });
  await openFiles(phone.page);
  return { ...owner, ...phone };
}

/** Like `browseCard`, with Playwright's clock installed before the link starts its timers. */
export function browseCardWithClock({ stack, openPhone }, cameraOptions) {
  async function openPhoneWithClock(options) {
    const phone = await openPhone(options);
    await phone.page.clock.install();
    return phone;
  }
  return browseCard({ stack, openPhone: openPhoneWithClock }, cameraOptions);
}

/** Skips the wait for the link's next status poll. Needs `browseCardWithClock`. */
export const advanceToStatusPoll = (page) =>
  page.clock.fastForward(HEARTBEAT_MS);

export async function selectTiles(page, ...positions) {
  await button(page, "Select").click();
  for (const position of positions) {
    await tickableTiles(page).nth(position).click();
  }
}

export async function confirmDelete(page, expectedWords) {
  const dialog = page.getByRole("alertdialog");
  await expect(dialog).toContainText(expectedWords);
  await expect(dialog).toContainText("cannot be undone");
  await button(dialog, "Delete").click();
}

export async function saveNew(page) {
  await button(page, "Save new").click();
  await page.getByRole("button", { name: /^Save [\d,]+ files?$/ }).click();
}

/** Checks that the phone's gallery holds these card files, byte for byte, and nothing else. */
export async function expectGalleryToHold(stack, camera, files) {
  const entries = await readdir(join(stack.dataDir, "gallery"), {
    recursive: true,
    withFileTypes: true,
  });
  const saved = await Promise.all(
    entries
      .filter((entry) => entry.isFile())
      .map((entry) => readFile(join(entry.parentPath, entry.name))),
  );
  const originals = await Promise.all(
    files.map((file) => camera.card.bytesOf(file)),
  );
  const digests = (contents) =>
    contents.map((bytes) => hash("sha256", bytes)).sort();
  expect(digests(saved)).toEqual(digests(originals));
}

/** A card of small photos whose bytes are noise, which is quicker than drawing them. */
export const noiseCard = (files) => ({
  files,
  fileBytes: 200_000,
  drawn: false,
  videoShare: 0,
});

/** How many tiles in the grid have a picture that the browser could decode. */
export const picturesShown = (page) =>
  page
    .getByTestId("file-grid")
    .locator("img")
    .evaluateAll((images) => images.filter((each) => each.naturalWidth).length);

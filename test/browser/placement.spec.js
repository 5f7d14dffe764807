import sharp from "sharp";
import { backendOf } from "../../dev/seed/index.js";
import { threeWordsFor } from "../../server/three-words/index.js";
import {
  greenPicture,
  ownerWithCamera,
  sharedCamera,
} from "../support/scenes.js";
import { answer, button, field, shown } from "./support/controls.js";
import { openCameraScreen } from "./support/dashboard.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";

const GPS = { lat: 52.09412, lng: 5.83127, accuracyM: 12 };
const LANDSCAPE_VIEWPORT = { width: 844, height: 390 };

const codeOf = (page, { lat, lng }) =>
  page.getByRole("heading", { name: threeWordsFor(lat, lng) });
const map = (page) => page.getByRole("img", { name: /^Map with a pin/ });

async function openPlacementOf(client) {
  const { placement } = await client.pull();
  return [...placement.values()].find(({ removedAt }) => !removedAt);
}

async function startPlacement(page) {
  await openCameraScreen(page, "Placement");
  await button(page, "New placement").click();
}

async function startWithLocationDenied(stack, openPhone) {
  const { owner } = await ownerWithCamera(backendOf(stack));
  const phone = await openPhone({
    account: owner,
    conditions: { hasMap: false, permissions: { location: "denied" } },
  });
  await startPlacement(phone.page);
  await expect(button(phone.page, "Open settings")).toBeVisible();
  return phone;
}

async function choosePhoto(page, buffer) {
  const choosing = page.waitForEvent("filechooser");
  await button(page, "Choose photo").click();
  await (
    await choosing
  ).setFiles({ name: "mount.jpg", mimeType: "image/jpeg", buffer });
}

test("acceptance 8: a saved placement shows its pin and code, and removes the old one", async ({
  stack,
  openPhone,
}) => {
  const { owner, placementId } = await ownerWithCamera(backendOf(stack));
  const { page } = await openPhone({
    account: owner,
    conditions: { gps: GPS },
  });

  await startPlacement(page);
  await expect(map(page).getByTestId("map-circle")).toBeVisible();
  await field(page, "Notes").fill("Alder by the weir, 1.2 m");
  await expectAccessible(page);
  await button(page, "Save placement").click();

  await expect(codeOf(page, GPS)).toBeVisible();
  await expect(map(page)).toHaveAccessibleName(/52\.09412°\sN, 5\.83127°\sE/);
  await expect(map(page).getByTestId("map-pin")).toBeVisible();
  await expect(shown(page, "Alder by the weir, 1.2 m")).toBeVisible();
  await expect(shown(page, "not a what3words address")).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Oak by the stream.*Removed/).click();
  await expect(map(page)).toHaveAccessibleName(/51\.50721°\sN/);
  await expectAccessible(page);
  expect(await openPlacementOf(owner)).toMatchObject(GPS);
  expect(
    (await owner.pull()).placement.get(placementId).removedAt,
  ).toBeTruthy();
});

test("a dragged pin stays put, and is not lost without a question", async ({
  stack,
  openPhone,
}) => {
  const { owner } = await ownerWithCamera(backendOf(stack));
  const { page, set } = await openPhone({
    account: owner,
    conditions: { gps: GPS },
    viewport: LANDSCAPE_VIEWPORT,
  });

  await startPlacement(page);
  await expect(shown(page, "Within 12 m")).toBeInViewport();
  await map(page)
    .getByTestId("map-pin")
    .dragTo(map(page), { targetPosition: { x: 450, y: 40 } });
  await set({ gps: { ...GPS, accuracyM: 3 } });
  await button(page, "Back").click();
  await answer(page, "Keep editing");
  await button(page, "Save placement").click();

  await expect
    .poll(() => openPlacementOf(owner))
    .toMatchObject({ accuracyM: null });
  const { lat, lng } = await openPlacementOf(owner);
  expect(lat).toBeGreaterThan(GPS.lat);
  expect(lng).toBeGreaterThan(GPS.lng);
});

test("with location denied and no map, coordinates are typed", async ({
  stack,
  openPhone,
}) => {
  const { page } = await startWithLocationDenied(stack, openPhone);
  await button(page, "Save placement").click();
  await expect(page.getByRole("alert")).toHaveCount(2);
  await field(page, "Latitude").fill("55.95, -3.2");
  await expect(page.getByRole("alert")).toHaveCount(0);

  await field(page, "Latitude").fill("3,2 W");
  await button(page, "Save placement").click();
  await expect(shown(page, "A latitude is N or S, not W")).toBeVisible();

  await field(page, "Latitude").fill("55° 57′ N");
  await field(page, "Longitude").fill("−3,2");
  await button(page, "Save placement").click();
  await expect(codeOf(page, { lat: 55.95, lng: -3.2 })).toBeVisible();
  await expect(map(page)).toBeHidden();
});

test("granting location in the system settings resumes the GPS search", async ({
  stack,
  openPhone,
}) => {
  const { page, set } = await startWithLocationDenied(stack, openPhone);

  await set({ gps: GPS, permissions: { location: "granted" } });
  await expect(shown(page, "Within 12 m")).toBeVisible();
  await expect(button(page, "Open settings")).toBeHidden();
});

test("with no fix the fields open, and a late fix is still taken", async ({
  stack,
  openPhone,
}) => {
  const { owner } = await ownerWithCamera(backendOf(stack));
  const { page, set } = await openPhone({
    account: owner,
    conditions: { gps: null },
  });
  await page.clock.install();

  await startPlacement(page);
  await expect(shown(page, "Finding your position…")).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(field(page, "Latitude")).toBeVisible();

  await set({ gps: GPS });
  await expect(shown(page, "Within 12 m")).toBeVisible();

  // The user has walked off while writing the notes.
  await page.clock.fastForward(15_000);
  await set({ gps: { lat: 52.1, lng: 5.84, accuracyM: 3 } });
  await button(page, "Save placement").click();
  await expect(codeOf(page, GPS)).toBeVisible();
});

test("a placement and photo saved offline survive a restart, and reach a viewer", async ({
  stack,
  openPhone,
}) => {
  const { owner, member } = await sharedCamera(backendOf(stack), "viewer");
  const { page, set } = await openPhone({
    account: owner,
    conditions: { gps: GPS },
  });
  const photo = (on) => on.getByRole("img", { name: "Photo of the mount" });

  await startPlacement(page);
  await set({ airplaneMode: true });
  await choosePhoto(page, Buffer.from("not a picture"));
  await expect(page.getByRole("alert")).toContainText("could not be opened");
  await choosePhoto(page, await greenPicture(2000, 1500).jpeg().toBuffer());
  await expect(photo(page)).toHaveJSProperty("naturalWidth", 1600);
  await button(page, "Save placement").click();
  await expect(shown(page, "fills in at the next sync")).toBeVisible();

  await page.reload();
  await openCameraScreen(page, "Placement");
  await expect(photo(page)).toBeVisible();
  await expect(shown(page, "waits to be sent")).toBeVisible();

  await set({ airplaneMode: false });
  await expect(codeOf(page, GPS)).toBeVisible();
  await expect(shown(page, "waits to be sent")).toBeHidden();
  const { photoUrl } = await openPlacementOf(owner);
  const { body } = await owner.request("GET", photoUrl);
  expect(await sharp(body).metadata()).toMatchObject({
    width: 1600,
    height: 1200,
  });

  const viewer = await openPhone({ account: member });
  await openCameraScreen(viewer.page, "Placement");
  await expect(photo(viewer.page)).toBeVisible();
  await expect(button(viewer.page, "New placement")).toBeHidden();
});

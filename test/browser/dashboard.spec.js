import { CARD_CASES } from "../../dev/camera/index.js";
import { giveCamera, makeAccount, shareCamera } from "../../dev/seed/index.js";
import { edit } from "../support/edits.js";
import { button, openTab } from "./support/controls.js";
import { openCamera, openDashboard } from "./support/dashboard.js";
import { filesRow, noiseCard, saveNew } from "./support/files.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";
import { expectVideoPlaying } from "./support/live.js";

const tile = (page, name) => page.getByRole("group", { name });

async function connect(page) {
  await button(page, "Connect").click();
  await expect(page.getByText("Connected by Bluetooth")).toBeVisible();
}

async function chooseOption(page, name) {
  await button(page, "Camera options").click();
  await button(page, name).click();
}

test("over Bluetooth a double tap takes one photo, a clip is recorded, and WiFi is offered to see them", async ({
  stack,
  openPhone,
}) => {
  const { page, camera } = await openDashboard({ stack, openPhone });
  camera.setBattery(57);
  await connect(page);
  await expect(tile(page, "Battery")).toContainText("57%");
  await expect(tile(page, "Temperature")).toContainText("°C");
  await expectAccessible(page);

  await button(page, "Capture photo").dblclick();
  await expect(page.getByText("Photo saved to the SD card")).toBeVisible();
  await button(page, "Start recording").click();
  await expect(page.getByRole("timer")).toContainText(/0:(?!00)/);
  await button(page, "Stop recording").click();
  await expect(page.getByText("Video saved to the SD card")).toBeVisible();

  expect(camera.card.files.map(({ type }) => type)).toEqual(["image", "video"]);
  await expect(button(page, "Show latest picture")).toBeVisible();
  await button(page, "Back").click();
  await expect.poll(() => stack.farm.air.usage().connections).toBe(0);
});

test("a low battery, a nearly full, full or missing card, and a reset each show", async ({
  stack,
  openPhone,
}) => {
  const { page, camera } = await openDashboard(
    { stack, openPhone },
    { camera: { batteryPct: 15, card: CARD_CASES.nearlyFull } },
  );
  await connect(page);
  await expect(page.getByText("The battery is low.")).toBeVisible();
  await expect(page.getByText("The SD card is nearly full.")).toBeVisible();
  await expectAccessible(page);

  camera.card.fill();
  await button(page, "Capture photo").click();
  await expect(page.getByText("new visitors are being missed")).toBeVisible();

  camera.ejectCard();
  await button(page, "Capture photo").click();
  await expect(
    page.getByText("There is no SD card in the camera."),
  ).toBeVisible();
  await expect(tile(page, "SD card")).toContainText("No card");

  camera.pressReset();
  camera.dropLinks();
  await expect(page.getByText("The camera has been reset")).toBeVisible();
  await button(page, "Pair again").click();
  await expect(page.getByText("In your list as Heron bend")).toBeVisible();
});

test("a hotspot that the phone will not join is joined by hand", async ({
  stack,
  openPhone,
}) => {
  const { page, camera, set, id } = await openDashboard({ stack, openPhone });
  await set({ wifiJoin: "declined" });
  await connect(page);
  await button(page, "Live view").click();
  await button(page, "Connect WiFi").click();

  await expect(page.getByText("Join the camera's WiFi")).toBeVisible();
  const { ssid, password } = camera.describe().wifi;
  await expect(page.getByText(password)).toBeVisible();
  await expect.poll(() => stack.phones.get(id).awake).toBe(true);
  await expectAccessible(page);
  await set({ joinByHand: { ssid, password } });
  await expectVideoPlaying(page);

  await button(page, "Back").click();
  await expect(page.getByText("Connected by WiFi")).toBeVisible();
  await chooseOption(page, "Disconnect");
  await expect.poll(() => camera.describe().wifi.phase).toBe("off");
});

test("the owner renames, moves and removes a camera", async ({
  stack,
  openPhone,
}) => {
  const { page, camera } = await openDashboard({ stack, openPhone });

  await chooseOption(page, "Rename or move");
  await page.getByLabel("Camera name").fill("Otter slide");
  await page.getByRole("radio", { name: "New site" }).click();
  await page.getByLabel("Site name").fill("Mill Wood");
  await button(page, "Close").click();
  await button(page, "Keep editing").click();
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(
    page.getByRole("heading", { name: "Otter slide" }),
  ).toBeVisible();
  await expect(
    page.getByText("Mill Wood").filter({ visible: true }),
  ).toBeVisible();

  const question = page.getByRole("alertdialog");
  await chooseOption(page, "Remove camera");
  await expect(question).toContainText("until it is paired again or reset");
  await button(question, "Cancel").click();

  await connect(page);
  await chooseOption(page, "Remove camera");
  await button(question, "Remove").click();
  await expect(page.getByText("No cameras yet")).toBeVisible();
  expect(camera.describe().claimed).toBe(false);
});

test("moving a camera keeps a name that another phone gave it meanwhile", async ({
  stack,
  openPhone,
}) => {
  const { page, account } = await openDashboard({ stack, openPhone });
  const [{ id, version }] = (await account.pull()).camera.values();
  await chooseOption(page, "Rename or move");
  await page.getByRole("radio", { name: "New site" }).click();
  await page.getByLabel("Site name").fill("Mill Wood");

  await account.push(
    edit("camera.update", id, { name: "Otter slide" }, version),
  );
  await expect(page.getByText("Otter slide").last()).toBeAttached();
  await button(page, "Save").click();

  await expect
    .poll(async () => (await account.pull()).camera.get(id))
    .toMatchObject({ name: "Otter slide", siteId: expect.any(String) });
});

test("a hotspot is left for another camera or for the server, asking first while files are saved", async ({
  stack,
  openPhone,
}) => {
  const { page, account, camera } = await openDashboard(
    { stack, openPhone },
    { camera: { card: noiseCard(2), tuning: { bytesPerSecond: 4000 } } },
  );
  const owner = await makeAccount(stack);
  const { cameraId } = await giveCamera(stack, owner, {
    name: "Otter slide",
    card: noiseCard(1),
  });
  await shareCamera(stack, {
    owner,
    cameraId,
    member: account,
    role: "viewer",
  });
  const countDevices = async () => (await account.pull()).device.size;
  const devicesBefore = await countDevices();
  await filesRow(page).click();
  await button(page, "Connect WiFi").dblclick();
  await saveNew(page);
  await button(page, "Back").click();
  await chooseOption(page, "Disconnect");
  await button(page, "Keep saving").click();

  await button(page, "Back").click();
  await page.getByRole("button", { name: /^Otter slide/ }).click();
  await button(page, "Connect").click();
  await button(page, "Switch camera").click();
  await button(page, "Show latest picture").click();
  await expect(page.getByText("Connected by WiFi")).toBeVisible();
  expect(camera.describe().wifi.phase).toBe("off");
  await chooseOption(page, "Leave camera");
  await button(page, "Leave").click();
  await expect(page.getByRole("heading", { name: "Cameras" })).toBeVisible();

  await openCamera(page);
  await button(page, "Connect").click();
  await expect(page.getByText(/^Saving \d of 2/)).toBeVisible();
  await button(page, "Back").click();
  await openTab(page, "Account");
  await button(page, "Sign out").click();
  await expect.poll(countDevices).toBe(devicesBefore - 1);
});

import { LOCAL_NETWORK } from "../../dev/camera/index.js";
import { button } from "./support/controls.js";
import { openCamera, openDashboard } from "./support/dashboard.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";

const RED = "rgb(255, 90, 77)";

const field = (page, name) => page.getByRole("group", { name, exact: true });
const choice = (page, name) => page.getByRole("radio", { name, exact: true });
const slider = (page, name) => page.getByRole("slider", { name });
const settingsOn = (camera) => expect.poll(() => camera.describe().settings);

async function openSettings(fixtures, options) {
  const scene = await openDashboard(fixtures, options);
  await button(scene.page, /^Settings/).click();
  await button(scene.page, "Connect").click();
  await expect(button(scene.page, "Set clock")).toBeEnabled();
  return scene;
}

async function slideToEnd(page, name) {
  const { width, height } = await slider(page, name).boundingBox();
  await slider(page, name).click({ position: { x: width - 1, y: height / 2 } });
}

async function addWindow(page, { day, start, end }) {
  await button(page, "Add window").click();
  for (const checkbox of await page.getByRole("checkbox").all()) {
    if ((await checkbox.getAttribute("aria-label")) !== day) {
      await checkbox.click();
    }
  }
  await page.getByLabel("Starts").fill(start);
  await page.getByLabel("Ends", { exact: true }).fill(end);
  await button(page, "Done").click();
}

test("acceptance 7: a rejected setting shows an error and keeps its old value", async ({
  stack,
  openPhone,
}) => {
  const { page, camera } = await openSettings({ stack, openPhone });
  await choice(page, "4K").click();
  await slideToEnd(page, "Video length");
  await expect(field(page, "Video length")).toContainText("3 min");
  await button(page, "Apply").click();

  const reason = field(page, "Video length").getByRole("alert");
  await expect(reason).toContainText(/4K.*60/);
  await expect(reason).toHaveCSS("color", RED);
  await expect(slider(page, "Video length")).toHaveAttribute(
    "aria-valuetext",
    "20 s",
  );
  await expect(field(page, "Resolution")).toContainText("Applied");
  await settingsOn(camera).toMatchObject({
    resolution: "4k",
    videoSeconds: 20,
  });
  await expectAccessible(page);
});

test("windows that overlap across midnight are named, and a mended schedule applies", async ({
  stack,
  openPhone,
}) => {
  const { page, camera } = await openSettings({ stack, openPhone });
  await addWindow(page, { day: "Saturday", start: "22:00", end: "06:00" });
  await addWindow(page, { day: "Sunday", start: "05:00", end: "08:00" });
  await expect(page.getByRole("alert")).toHaveText(
    "Window 1 (Sat, 22:00–06:00) and window 2 (Sun, 05:00–08:00) overlap on Sunday.",
  );
  await expectAccessible(page);

  await page.getByLabel("Starts").fill("06:00");
  await button(page, "Done").click();
  await button(page, "Apply").click();
  await settingsOn(camera).toMatchObject({
    schedule: [
      { days: [6], start: "22:00", end: "06:00" },
      { days: [0], start: "06:00", end: "08:00" },
    ],
  });
});

test("someone else's change is shown, and replaced only by choice", async ({
  stack,
  openPhone,
}) => {
  const { page, camera } = await openSettings({ stack, openPhone });
  await choice(page, "8 MP").click();
  await choice(page, "Off").click();
  camera.changeSettings({ photoMp: 24 });
  await button(page, "Apply").click();

  await expect(field(page, "Night mode")).toContainText("Applied");
  await expect(field(page, "Photo size").getByRole("alert")).toContainText(
    /Someone else.*24 MP/,
  );
  await settingsOn(camera).toMatchObject({ photoMp: 24, nightMode: "off" });

  await button(page, "Use mine").click();
  await button(page, "Apply").click();
  await settingsOn(camera).toMatchObject({ photoMp: 8 });
});

test("another phone shows the snapshot, guards its edits and connects to apply them", async ({
  stack,
  openPhone,
}) => {
  const first = await openSettings({ stack, openPhone });
  await choice(first.page, "2K").click();
  await button(first.page, "Apply").click();

  const { page } = await openPhone({ account: first.account });
  await openCamera(page);
  await button(page, /^Settings.*2K/).click();
  await expect(page.getByText(/^Not connected.*just now/)).toBeVisible();
  await expect(choice(page, "2K")).toBeChecked();

  await button(page, "Increase PIR delay").click();
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await button(page, "Apply").click();
  await button(page, "Connect and apply").click();
  await settingsOn(first.camera).toMatchObject({ pirDelaySeconds: 45 });
});

test("a wrong clock is shown in Settings and on the dashboard, and one tap sets it", async ({
  stack,
  openPhone,
}) => {
  const { page, camera } = await openSettings(
    { stack, openPhone },
    { camera: { clockOffsetMs: -600_000 } },
  );
  const warning = page.getByText(/10 minutes slow/).filter({ visible: true });
  await expect(warning).toBeVisible();

  await button(page, "Back").click();
  await expect(warning).toContainText("wrong time");
  await button(page, "Set clock").click();
  await expect(warning).toBeHidden();
  expect(Math.abs(camera.describe().clockOffsetMs)).toBeLessThan(30_000);
});

test("formatting is refused while recording, and otherwise asks first", async ({
  stack,
  openPhone,
}) => {
  const { page, camera } = await openDashboard(
    { stack, openPhone },
    { camera: { card: { files: 3, drawn: false } } },
  );
  await button(page, "Connect").click();
  await button(page, "Start recording").click();
  await button(page, /^Settings/).click();
  const format = button(page, /^Format SD card/);
  await expect(format).toContainText("Stop the recording first.");
  await expect(format).toBeDisabled();

  await button(page, "Back").click();
  await button(page, "Stop recording").click();
  await button(page, /^Settings/).click();
  await format.click();
  await expect(page.getByRole("alertdialog")).toContainText("cannot be undone");
  expect(camera.card.files).toHaveLength(4);
  await button(page, "Format").click();
  await expect.poll(() => camera.card.files.length).toBe(0);
});

test("the owner moves the camera to a local network without pairing again", async ({
  stack,
  openPhone,
}) => {
  const { page, camera } = await openSettings({ stack, openPhone });
  await button(page, /^Camera WiFi/).click();
  await page.getByRole("radio", { name: /^Local network/ }).click();
  await page.getByLabel("Network name").fill(LOCAL_NETWORK.ssid);
  await page
    .getByLabel("WiFi password", { exact: true })
    .fill(LOCAL_NETWORK.password);
  await button(page, "Send to camera").click();

  await expect(button(page, /^Camera WiFi/)).toContainText(LOCAL_NETWORK.ssid);
  expect(camera.describe()).toMatchObject({
    claimNumber: 1,
    wifi: { mode: "network", phase: "ready" },
  });
});

test("replacing a stored WiFi password with an empty one asks first", async ({
  stack,
  openPhone,
}) => {
  const { page } = await openDashboard(
    { stack, openPhone },
    { camera: { network: true } },
  );
  await button(page, "Connect").click();
  await button(page, /^Settings/).click();
  await button(page, /^Camera WiFi/).click();

  await button(page, "Send to camera").click();

  await expect(page.getByRole("alertdialog")).toContainText(
    "Send without a password?",
  );
});

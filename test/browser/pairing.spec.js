import { LOCAL_NETWORK } from "../../dev/camera/index.js";
import { giveCamera, makeAccount } from "../../dev/seed/index.js";
import { button } from "./support/controls.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";

const CODE = "481516";
const VIEWPORT_WITH_KEYBOARD = { width: 320, height: 330 };
// At 320 points, the name made from this serial wraps the instruction onto a second line.
const WIDE_SERIAL = "GL25004444";

const heading = (page, name) => page.getByRole("heading", { name });
const listed = (page, camera) =>
  page.getByRole("button", { name: camera.describe().name });

async function openAddCamera({ stack, openPhone }, conditions) {
  const phone = await openPhone({ account: await makeAccount(stack) });
  await expect(phone.page.getByText("No cameras yet")).toBeVisible();
  await phone.page.clock.install();
  if (conditions) await phone.set(conditions);
  await button(phone.page, "Add camera").first().click();
  return phone;
}

async function openCodeStep({ stack, openPhone }) {
  const camera = await stack.farm.add({ code: CODE, serial: WIDE_SERIAL });
  const { page } = await openAddCamera({ stack, openPhone });
  await listed(page, camera).click();
  await expect(page.getByLabel("Pairing code")).toBeFocused();
  return page;
}

async function enterCode(page, code) {
  await page.getByLabel("Pairing code").fill(code);
  await button(page, "Pair").click();
}

test("acceptance 2: a paired camera is listed with its battery and storage", async ({
  stack,
  openPhone,
}) => {
  const camera = await stack.farm.add({
    code: CODE,
    batteryPct: 82,
    card: { files: 41, fileBytes: 1e7, videoShare: 0, totalBytes: 1e9 },
  });
  const { page } = await openAddCamera({ stack, openPhone });

  await expect(listed(page, camera)).toContainText("signal");
  await expectAccessible(page);
  await listed(page, camera).click();
  await enterCode(page, "481 516");
  await button(page, "Continue").click();
  await page.getByLabel("Camera name").fill("Heron bend");
  await page.getByRole("radio", { name: "New site" }).click();
  await page.getByLabel("Site name").fill("Mill Wood");
  await expectAccessible(page);
  await button(page, "Save camera").dblclick();

  await expect(heading(page, "Heron bend")).toBeVisible();
  await expect(page.getByText("Connected by Bluetooth")).toBeVisible();
  await button(page, "Back").click();
  await expect(heading(page, "Cameras")).toBeVisible();
  await page.reload();
  await expect(page.getByRole("button", { name: /Heron bend/ })).toContainText(
    /Mill Wood.*82%.*41%/,
  );
});

test("acceptance 3: Retry finds a camera that was off during the scan", async ({
  stack,
  openPhone,
}) => {
  const camera = await stack.farm.add({});
  camera.setPower(false);
  const { page } = await openAddCamera({ stack, openPhone });

  const hint = page.getByText("Switch your phone's Bluetooth off and on");
  async function scanUntilTimeout() {
    await expect.poll(() => stack.farm.air.usage().scans).toBe(1);
    await page.clock.fastForward(15_000);
    await expect(heading(page, "Camera not found")).toBeVisible();
  }

  await scanUntilTimeout();
  await expect(hint).toBeHidden();
  await button(page, "Retry").click();
  await scanUntilTimeout();
  await expect(hint).toBeVisible();
  await expectAccessible(page);

  camera.setPower(true);
  await button(page, "Retry").click();

  await listed(page, camera).click();
  await expect(heading(page, "Enter the pairing code")).toBeVisible();
});

test("acceptance 4: five wrong codes block entry for 60 s", async ({
  stack,
  openPhone,
}) => {
  const camera = await stack.farm.add({ code: CODE });
  const { page } = await openAddCamera({ stack, openPhone });
  const startedAt = Date.now();
  const atSecond = (second) =>
    page.clock.setFixedTime(startedAt + second * 1000);
  await atSecond(0);
  await listed(page, camera).click();

  for (const left of ["4 tries", "3 tries", "2 tries", "1 try"]) {
    await enterCode(page, "000000");
    await expect(page.getByRole("alert")).toHaveText(
      `That code was not right. ${left} left.`,
    );
  }
  await enterCode(page, "000000");
  await expect(page.getByRole("timer")).toContainText("Try again in 60 s.");
  await expectAccessible(page);

  await button(page, "Choose another camera").click();
  await listed(page, camera).click();
  await atSecond(59);
  await expect(page.getByRole("timer")).toContainText("Try again in 1 s.");
  await expect(page.getByLabel("Pairing code")).not.toBeEditable();
  await expect(button(page, "Pair")).toBeDisabled();

  await atSecond(60);
  await expect(page.getByLabel("Pairing code")).toBeEditable();
  await expect(button(page, "Pair")).toBeEnabled();
});

test("a field error that appears with the keyboard open is scrolled into view", async ({
  stack,
  openPhone,
}) => {
  const page = await openCodeStep({ stack, openPhone });
  await page.setViewportSize(VIEWPORT_WITH_KEYBOARD);

  await enterCode(page, "000000");

  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
});

test("a focused field's error stays in view when the keyboard opens", async ({
  stack,
  openPhone,
}) => {
  const page = await openCodeStep({ stack, openPhone });
  await enterCode(page, "000000");
  await expect(page.getByRole("alert")).toBeVisible();

  await page.setViewportSize(VIEWPORT_WITH_KEYBOARD);

  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
});

test("offline, a camera joins a local network after a mistyped password", async ({
  stack,
  openPhone,
}) => {
  const camera = await stack.farm.add({ code: CODE });
  const { page } = await openAddCamera(
    { stack, openPhone },
    { airplaneMode: true },
  );
  await listed(page, camera).click();
  await enterCode(page, CODE);

  await page.getByRole("radio", { name: "Local network" }).click();
  await page.getByLabel("Network name").fill(LOCAL_NETWORK.ssid);
  await page.getByLabel("WiFi password").fill("not-this-one");
  await button(page, "Continue").click();
  await expect(page.getByRole("alert")).toContainText("refused that password");
  await expectAccessible(page);

  await page.getByLabel("WiFi password").fill(LOCAL_NETWORK.password);
  await button(page, "Continue").click();
  await button(page, "Save camera").click();
  await expect(page.getByText("Connected by WiFi")).toBeVisible();

  const unboxed = await stack.farm.add({});
  await button(page, "Back").click();
  await button(page, "Add camera").click();
  await expect(button(page, /signal/)).toContainText([
    unboxed.describe().name,
    "In your list as",
  ]);
});

test("a refused permission, Bluetooth off and another's camera are each explained", async ({
  stack,
  openPhone,
}) => {
  const { camera } = await giveCamera(stack, await makeAccount(stack));
  const { page, set } = await openAddCamera(
    { stack, openPhone },
    { bluetoothOn: false, permissions: { bluetooth: "denied" } },
  );

  await expect(button(page, "Open settings")).toBeVisible();
  await set({ permissions: { bluetooth: "granted" } });
  await button(page, "Retry").click();
  await expect(heading(page, "Switch on Bluetooth")).toBeVisible();
  await set({ bluetoothOn: true });

  await listed(page, camera).click();
  await enterCode(page, camera.code);
  await expect(
    page.getByText(
      "This camera belongs to another account. Ask the owner to share it.",
    ),
  ).toBeVisible();
  expect(camera.count("camera._claim")).toBe(0);
});

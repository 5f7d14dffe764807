import { expect, expectAccessible, test } from "./support/fixtures.js";

async function openWorkbench(page, stack, options) {
  const camera = await stack.farm.add({ card: { files: 3 }, ...options });
  await page.goto(stack.workbenchUrl);
  return { camera, panel: page.getByRole("article", { name: camera.name }) };
}

test("the workbench shows a camera's code and works its switches", async ({
  page,
  stack,
}) => {
  const { camera, panel } = await openWorkbench(page, stack, {
    code: "123456",
  });
  await expect(panel.getByText("123 456")).toBeVisible();

  await panel.getByRole("button", { name: "An animal walks by" }).click();
  await expect(panel.getByText("4 files")).toBeVisible();

  await panel.getByText("Faults").click();
  // `check()` reads the state once, and races with the previous action's redraw.
  await panel.getByRole("switch", { name: "Ignores Range" }).click();
  await expect(panel.getByText("1 on")).toBeVisible();
  expect(camera.describe().tuning.honoursRange).toBe(false);

  await panel.getByRole("switch", { name: "Power" }).click();
  await expect(panel.getByText("switched off")).toBeVisible();

  await page.getByRole("switch", { name: "Airplane mode" }).click();
  await expect.poll(() => stack.phones.get("1").airplaneMode).toBe(true);
  await expectAccessible(page);
});

test("a card that was taken out can be put back", async ({ page, stack }) => {
  const { camera, panel } = await openWorkbench(page, stack);
  const { storageId } = camera.card;

  await panel.getByText("Battery, card and reset").click();
  await panel.getByRole("button", { name: "Take the card out" }).click();
  await expect(panel.getByText("No card")).toBeVisible();
  await panel.getByRole("button", { name: "An animal walks by" }).click();
  await expect(page.getByRole("alert")).toHaveText("There is no card.");

  await panel.getByLabel("Put in a card").selectOption({ index: 1 });
  await expect.poll(() => camera.card?.storageId).toBe(storageId);
});

test("mail stays text in the workbench", async ({ page, stack }) => {
  const markup = "<img src=x alt=injected>";
  const receivedAt = new Date().toISOString();
  stack.inbox.messages.push({
    to: "a@example.test",
    subject: markup,
    text: markup,
    receivedAt,
  });
  await page.goto(stack.workbenchUrl);

  await expect(page.getByText(markup)).toHaveCount(2);
  await expect(page.getByAltText("injected")).toHaveCount(0);
});

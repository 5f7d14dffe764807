import { backendOf } from "../../dev/seed/index.js";
import { ownerWithCamera } from "../support/scenes.js";
import { answer, button, field, openTab, shown } from "./support/controls.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";

test("sites are created, renamed and deleted, offline too, but not while in use", async ({
  stack,
  openPhone,
}) => {
  const { owner } = await ownerWithCamera(backendOf(stack));
  const { page, set } = await openPhone({ account: owner });
  const namesOnServer = async () =>
    [...(await owner.pull()).site.values()].map(({ name }) => name).sort();
  await openTab(page, "Sites");

  await button(page, "Options for Oak Wood").click();
  await button(page, "Delete site").click();
  await expect(page.getByRole("alert")).toContainText("still has cameras");
  await button(page, "Rename").click();
  await field(page, "Site name").fill("Mill Wood");
  await button(page, "Save name").click();

  await set({ airplaneMode: true });
  await button(page, "Add site").click();
  await field(page, "Site name").fill("x".repeat(61));
  await button(page, "Create site").click();
  await expect(page.getByRole("alert")).toContainText("60");
  await field(page, "Site name").fill("  Garden ");
  await button(page, "Create site").click();
  await expect(button(page, /^Garden.*No cameras/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Garden/).click();
  await expect(shown(page, "No cameras at this site")).toBeVisible();
  await openTab(page, "Sites");

  await set({ airplaneMode: false });
  await expect.poll(namesOnServer).toEqual(["Garden", "Mill Wood"]);
  await button(page, "Options for Garden").click();
  await button(page, "Delete site").click();
  await answer(page, "Delete");
  await expect.poll(namesOnServer).toEqual(["Mill Wood"]);

  await button(page, /^Mill Wood.*1 camera/).click();
  await expect(page.getByRole("radio", { name: "Mill Wood" })).toBeChecked();
  await expect(shown(page, "Badger sett")).toBeVisible();
});

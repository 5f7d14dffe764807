import { makeAccount } from "../../dev/seed/index.js";
import { newCamera, newSite, statusReport } from "../support/edits.js";
import { button, field, openTab } from "./support/controls.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";

const cards = (page) => page.getByRole("button", { name: /seen/i });

test("cards show status and warnings, and filter by site", async ({
  stack,
  openPhone,
}) => {
  const account = await makeAccount(stack);
  const wood = newSite({ name: "Mill Wood" });
  const pines = newCamera({ name: "Old pines", siteId: wood.recordId });
  const pond = newCamera({ name: "Pond".repeat(10) });
  await account.push(
    wood,
    pines,
    pond,
    statusReport(pines.recordId, {
      batteryPct: 15,
      sdUsedMb: 28_800,
      recording: true,
    }),
    statusReport(pond.recordId, { batteryPct: 16, sdUsedMb: 28_500 }),
  );
  const { page } = await openPhone({ account });

  await expect(cards(page)).toHaveCount(2);
  await expect(cards(page).first()).toHaveAccessibleName(
    /Old pines Owner Mill Wood · Seen .* Battery 15% Low Storage 90% Nearly full Recording/,
  );
  await expect(cards(page).last()).toHaveAccessibleName(
    /Pond Owner Seen .* Battery 16% Storage 89%$/,
  );
  await expect(cards(page).last().getByText("Owner")).toBeInViewport({
    ratio: 1,
  });
  await expectAccessible(page);

  await page.getByRole("radio", { name: "Mill Wood" }).click();
  await expect(cards(page)).toHaveText([/Old pines/]);
});

test("long lists of cameras and sites can be searched, and draw only what is in reach", async ({
  stack,
  openPhone,
}) => {
  const account = await makeAccount(stack);
  const many = (count, make, name) =>
    Array.from({ length: count }, (_, at) => make({ name: `${name} ${at}` }));
  await account.push(
    ...many(300, newCamera, "Post"),
    ...many(100, newSite, "Wood"),
  );
  const { page } = await openPhone({ account });

  await cards(page).first().click();
  await button(page, "Camera options").click();
  await button(page, "Rename or move").click();
  const choices = page.getByRole("dialog").getByRole("radio");
  await expect(choices).toHaveCount(10);
  await field(page, "Search sites").fill("99");
  await expect(choices).toHaveText(["No site", "Wood 99", "New site"]);
  await choices.nth(1).click();
  await field(page, "Search sites").clear();
  await expect(choices.filter({ hasText: "Wood 99" })).toBeChecked();
  await expectAccessible(page);
  await button(page, "Save").click();
  await button(page, "Back").click();
  await expect(cards(page).first()).toContainText("Wood 99");
  expect(await cards(page).count()).toBeLessThan(50);

  await field(page, "Search cameras").fill(" POST 299");
  await expect(cards(page)).toHaveText([/Post 299/]);
  await field(page, "Search cameras").fill("heron");
  await button(page, "Show all cameras").click();
  await expect(cards(page).first()).toContainText("Post 0");

  await openTab(page, "Sites");
  await field(page, "Search sites").fill("99");
  await button(page, /^Wood 99/).click();
  await expect(cards(page)).toHaveText([/Post 0/]);
  await expect(page.getByRole("radio", { checked: true })).toBeInViewport();
});

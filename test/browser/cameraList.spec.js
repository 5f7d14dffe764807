import { makeAccount } from "../../dev/seed/index.js";
import { newCamera, newSite, statusReport } from "../support/edits.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";

const cards = (page) => page.getByRole("button", { name: /seen/i });

test("cards show status and warnings, and filter by site", async ({
  stack,
  openPhone,
}) => {
  const account = await makeAccount(stack);
  const wood = newSite({ name: "Mill Wood" });
  const pines = newCamera({ name: "Old pines", siteId: wood.recordId });
  const pond = newCamera({ name: "Pond" });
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
  await expectAccessible(page);

  await page.getByRole("radio", { name: "Mill Wood" }).click();
  await expect(cards(page)).toHaveText([/Old pines/]);
});

test("a long list can be searched, and draws only the cards in reach", async ({
  stack,
  openPhone,
}) => {
  const account = await makeAccount(stack);
  await account.push(
    ...Array.from({ length: 300 }, (_, at) =>
      newCamera({ name: `Post ${at}` }),
    ),
  );
  const { page } = await openPhone({ account });

  await cards(page).first().click();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(cards(page).first()).toBeVisible();
  expect(await cards(page).count()).toBeLessThan(50);

  await page.getByLabel("Search cameras").fill(" POST 299");
  await expect(cards(page)).toHaveText([/Post 299/]);
  await page.getByLabel("Search cameras").fill("heron");
  await page.getByRole("button", { name: "Show all cameras" }).click();
  await expect(cards(page).first()).toContainText("Post 0");
});

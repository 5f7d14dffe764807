import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";
import { openPhone } from "./phone.js";
import { startTestStack } from "./stack.js";

export { expect };

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async stack({}, provide) {
    const stack = await startTestStack();
    await provide(stack);
    await stack.close();
  },

  async openPhone({ browser, stack }, provide) {
    const phones = [];
    await provide(async (options) => {
      const phone = await openPhone(browser, stack, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(phones.flatMap((phone) => phone.errors)).toEqual([]);
  },
});

/** Fails on anything that axe calls serious or critical. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"], iframes: false })
    .analyze();
  const serious = violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect(serious).toEqual([]);
}

import { defineConfig } from "@playwright/test";
import { launchOptions } from "./test/browser/support/chromium.js";

export default defineConfig({
  testDir: "test/browser",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 3,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions, actionTimeout: 30_000, screenshot: "only-on-failure" },
});

import { defineConfig } from "@playwright/test";

import { findChromium } from "./support/findChromium";

export default defineConfig({
  globalSetup: "./support/globalSetup.js",
  outputDir: "../test-results",
  fullyParallel: true,
  reporter: "line",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    timezoneId: "Europe/Stockholm",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "smoke", testMatch: "smoke.spec.js", use: { viewport: { width: 1280, height: 960 } } },
    {
      name: "screenshots",
      testMatch: "screenshots/*.js",
      teardown: "contact-sheets",
      use: { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, reducedMotion: "reduce" },
    },
    { name: "contact-sheets", testMatch: "contactSheets.js" },
  ],
});

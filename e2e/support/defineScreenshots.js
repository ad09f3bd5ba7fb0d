import path from "node:path";

import { expect, test } from "@playwright/test";

import { createAppDriver } from "./createAppDriver";

export const SCREENSHOT_DIRECTORY = path.join(__dirname, "../../screenshots");

export const VARIANTS = {
  light: { colorScheme: "light", viewport: { width: 390, height: 844 } },
  dark: { colorScheme: "dark", viewport: { width: 390, height: 844 } },
  small: { colorScheme: "light", viewport: { width: 320, height: 568 } },
  tablet: { colorScheme: "light", viewport: { width: 820, height: 1180 } },
};

// Layout and label animations run in JavaScript and give no signal when they end.
const SETTLE_MS = 400;

/**
 * Saves each state as screenshots/<screenName>/<variant>/<number>-<state>.png.
 *
 * @param {string} screenName
 * @param {Record<string, (app: ReturnType<typeof createAppDriver>) => Promise<void>>} states Each
 *   function brings a fresh app into its state.
 */
export function defineScreenshots(screenName, states) {
  Object.entries(states).forEach(([stateName, enterState], index) => {
    test(`${screenName} ${stateName}`, async ({ page }) => {
      await enterState(createAppDriver(page));
      await page.mouse.move(0, 0);
      const fileName = `${String(index + 1).padStart(2, "0")}-${stateName}.png`;

      for (const [variantName, { colorScheme, viewport }] of Object.entries(VARIANTS)) {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize(viewport);
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({
          path: path.join(SCREENSHOT_DIRECTORY, screenName, variantName, fileName),
        });
      }

      expect(await page.pageErrors()).toEqual([]);
    });
  });
}

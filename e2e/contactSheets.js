import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { expect, test } from "@playwright/test";

import { SCREENSHOT_DIRECTORY, VARIANTS } from "./support/defineScreenshots";

const IMAGES_PER_SHEET = 10;

const SHEET_STYLE = `
  main { display: inline-grid; grid-template-columns: repeat(5, auto); padding: 10px;
    background: #dde3ea; font: 600 15px sans-serif; color: #44505e }
  figure { margin: 10px }
  img { display: block; width: 390px; margin-top: 6px; border-radius: 24px }`;

async function saveSheet(page, imagePaths, outputPath) {
  const figures = await Promise.all(
    imagePaths.map(async (imagePath) => {
      const source = `data:image/png;base64,${await readFile(imagePath, "base64")}`;
      return `<figure>${path.basename(imagePath, ".png")}<img src="${source}"></figure>`;
    }),
  );
  await page.setContent(`<style>${SHEET_STYLE}</style><main>${figures.join("")}</main>`);
  await page.locator("main").screenshot({ path: outputPath });
}

test.use({ viewport: { width: 2100, height: 1000 } });

test("contact sheets", async ({ page }) => {
  test.slow();
  const screenNames = (await readdir(SCREENSHOT_DIRECTORY)).filter((name) => name !== "sheets");
  expect(screenNames).not.toEqual([]);

  for (const screenName of screenNames) {
    for (const variantName of Object.keys(VARIANTS)) {
      const directory = path.join(SCREENSHOT_DIRECTORY, screenName, variantName);
      const imagePaths = (await readdir(directory))
        .sort()
        .map((name) => path.join(directory, name));

      for (let start = 0; start < imagePaths.length; start += IMAGES_PER_SHEET) {
        const sheetName = `${screenName}-${variantName}-${start / IMAGES_PER_SHEET + 1}.png`;
        const sheetPath = path.join(SCREENSHOT_DIRECTORY, "sheets", sheetName);
        await saveSheet(page, imagePaths.slice(start, start + IMAGES_PER_SHEET), sheetPath);
      }
    }
  }
});

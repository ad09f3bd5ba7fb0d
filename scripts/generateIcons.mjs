// Renders the PNG files in assets/ from assets/logo.svg, whose first <rect> is the background.
import { readFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";

const ASSETS_DIRECTORY = path.join(import.meta.dirname, "../assets");
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };
const RENDER_SIZE = 2048;
// Android shows only a central circle of 61% of an adaptive icon under every launcher mask.
const ADAPTIVE_GLYPH_SIZE = 420;

const logoSvg = await readFile(path.join(ASSETS_DIRECTORY, "logo.svg"), "utf8");
const glyphSvg = logoSvg.replace(/<rect[^>]*>/, "");
const whiteGlyphSvg = glyphSvg.replaceAll(/"#[\da-f]+"/gi, '"#fff"');

const renderSvg = (svg, size) => sharp(Buffer.from(svg)).resize(size, size);

const writePng = (image, fileName) =>
  image.png({ compressionLevel: 9 }).toFile(path.join(ASSETS_DIRECTORY, fileName));

async function writeGlyph(fileName, { svg, imageSize, glyphSize }) {
  const margin = (imageSize - glyphSize) / 2;
  const image = sharp(await renderSvg(svg, RENDER_SIZE).toBuffer())
    .trim()
    .resize(glyphSize, glyphSize, { fit: "contain", background: TRANSPARENT })
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: TRANSPARENT });
  await writePng(image, fileName);
}

const adaptiveSizes = { imageSize: 1024, glyphSize: ADAPTIVE_GLYPH_SIZE };

// App Store Connect rejects an icon with an alpha channel.
await writePng(renderSvg(logoSvg, 1024).removeAlpha(), "icon.png");
await writeGlyph("adaptive-icon.png", { svg: glyphSvg, ...adaptiveSizes });
await writeGlyph("monochrome-icon.png", { svg: whiteGlyphSvg, ...adaptiveSizes });
await writeGlyph("splash-icon.png", { svg: glyphSvg, imageSize: 1024, glyphSize: 896 });
await writeGlyph("notification-icon.png", { svg: whiteGlyphSvg, imageSize: 96, glyphSize: 84 });

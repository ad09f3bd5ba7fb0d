// Bundles the release app for both platforms, and fails if a bundle contains development code.
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { createTemporaryDirectory, runExpo } from "./runExpo.mjs";

const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";
// Source map paths are relative to the repository root. Of server/, only the input rules are shared.
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|tests|e2e|bench|server(?!\/src\/inputRules\/))\/|^\/src\/.*\.test\.js$/;

const outputDirectory = createTemporaryDirectory();
const readOutputFile = (filePath) => readFileSync(path.join(outputDirectory, filePath));

function formatTotalSize(filePaths) {
  const byteCount = [...new Set(filePaths)]
    .map((filePath) => statSync(path.join(outputDirectory, filePath)).size)
    .reduce((total, size) => total + size, 0);
  return `${(byteCount / 1024 ** 2).toFixed(2)} MiB`;
}

function checkBundle(platform, { bundle, assets }) {
  const magicNumber = readOutputFile(bundle).toString("hex", 0, 8);
  assert.equal(magicNumber, HERMES_MAGIC_NUMBER, `The ${platform} bundle is not Hermes bytecode.`);

  const { sources } = JSON.parse(readOutputFile(`${bundle}.map`));
  assert.ok(
    sources.includes("/src/device/index.js"),
    `The ${platform} source map does not list /src/device/index.js.`,
  );
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.ok(
    developmentSources.length === 0,
    `The ${platform} bundle contains development code: ${developmentSources.join(", ")}`,
  );

  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(
    `${platform}: bytecode ${formatTotalSize([bundle])}, assets ${assetSize}, ${sources.length} modules`,
  );
}

// Metro caches inlined variables under TMPDIR, where a later export would reuse this example URL.
runExpo(
  [
    "expo",
    "export",
    "-p",
    "android",
    "-p",
    "ios",
    "--source-maps",
    "--output-dir",
    outputDirectory,
  ],
  { env: { EXPO_PUBLIC_API_URL: "https://wifi.example.com", TMPDIR: createTemporaryDirectory() } },
);

const { fileMetadata } = JSON.parse(readOutputFile("metadata.json"));
checkBundle("android", fileMetadata.android);
checkBundle("ios", fileMetadata.ios);

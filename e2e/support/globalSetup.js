import { execFile } from "node:child_process";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";

import express from "express";

import { forkDevServer } from "../../tests/support/forkDevServer";

const DEV_PROJECT_DIRECTORY = path.join(__dirname, "../../dev");

async function servePreviewBuild() {
  const outputDirectory = path.join(DEV_PROJECT_DIRECTORY, "dist", String(process.pid));
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "export",
      "--platform",
      "web",
      "--output-dir",
      outputDirectory,
    ],
    {
      cwd: DEV_PROJECT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );

  const httpServer = express().use(express.static(outputDirectory)).listen(0, "127.0.0.1");
  await once(httpServer, "listening");
  process.env.PREVIEW_URL = `http://127.0.0.1:${httpServer.address().port}`;

  return async function stopPreview() {
    httpServer.close();
    await rm(outputDirectory, { recursive: true });
  };
}

/** Starts a fresh dev server, and builds the preview unless PREVIEW_URL names a running one. */
export default async function setUpBrowserTests() {
  const stopPreview = process.env.PREVIEW_URL ? null : await servePreviewBuild();
  const { baseUrl, stopServer } = await forkDevServer();
  process.env.DEV_SERVER_URL = baseUrl;

  return () => Promise.all([stopServer(), stopPreview?.()]);
}

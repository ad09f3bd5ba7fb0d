import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const ROOT_DIRECTORY = path.dirname(import.meta.dirname);

/** Runs a command-line tool of the expo package without network access; returns its output. */
export function runExpo(commandArguments, { cwd = ROOT_DIRECTORY, env } = {}) {
  return execFileSync("npx", ["--no-install", ...commandArguments], {
    cwd,
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  });
}

/** Creates a directory that is deleted when the process exits. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "veranda-"));
  process.on("exit", () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

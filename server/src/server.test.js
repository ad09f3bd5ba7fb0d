import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { text } from "node:stream/consumers";

import { describe, expect, it, onTestFinished } from "vitest";

import { createTestEnvironment } from "../test/support/environment.js";
import { createTemporaryDirectory } from "../test/support/temporaryDirectory.js";

async function spawnServer(overrides) {
  const env = await createTestEnvironment(createTemporaryDirectory(), overrides);
  const child = spawn(process.execPath, [path.join(import.meta.dirname, "server.js")], { env });
  onTestFinished(() => child.kill("SIGKILL"));
  return { child, exitCode: once(child, "close").then(([code]) => code) };
}

describe("the server process", () => {
  it("stops with a message that names an invalid variable but not its value", async () => {
    const { child, exitCode } = await spawnServer({ JWT_SECRET: "too-short" });

    expect(await text(child.stderr)).toBe(
      "Invalid configuration:\n  JWT_SECRET: must be at least 32 characters\n",
    );
    expect(await exitCode).toBe(1);
  });

  it.each(["SIGTERM", "SIGINT"])(
    "exits with 0 on %s despite an idle connection",
    async (signal) => {
      const { child, exitCode } = await spawnServer();
      const [firstLogLine] = await once(child.stdout, "data");
      await fetch(`http://127.0.0.1:${JSON.parse(firstLogLine).port}/health`);

      child.kill(signal);

      expect(await exitCode).toBe(0);
    },
  );
});

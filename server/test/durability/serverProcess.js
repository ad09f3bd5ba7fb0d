import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import supertest from "supertest";
import { onTestFinished } from "vitest";
import { openTestDatabase } from "../admin/fixtures.js";
import { createTestEnvironment } from "../support/environment.js";
import { insertAccount } from "../support/factories.js";
import { createTemporaryDirectory } from "../support/temporaryDirectory.js";

const SERVER_PATH = path.join(import.meta.dirname, "../../src/server.js");

/** Spawns a process for the current test and resolves once its output matches `readyPattern`. */
export async function startProcess({ command, commandArguments, environment, readyPattern }) {
  const child = spawn(command, commandArguments, { env: environment });
  const exit = once(child, "close");
  let output = "";

  async function kill() {
    child.kill("SIGKILL");
    await exit;
  }
  onTestFinished(kill);

  const readyMatch = await new Promise((resolve, reject) => {
    function handleOutput(chunk) {
      output += chunk;
      const match = readyPattern.exec(output);
      if (match) resolve(match);
    }
    child.stdout.on("data", handleOutput);
    child.stderr.on("data", handleOutput);
    exit.then(() => reject(new Error(`${command} exited before it was ready:\n${output}`)), reject);
  });
  return { readyMatch, kill, getOutput: () => output };
}

/** Runs `node src/server.js`. The returned `environment` restarts it on the same port. */
export async function startServerProcess(environment) {
  const { readyMatch, kill } = await startProcess({
    command: process.execPath,
    commandArguments: [SERVER_PATH],
    environment,
    readyPattern: /"port":(\d+),/,
  });
  const port = readyMatch[1];
  const baseUrl = `http://127.0.0.1:${port}`;
  return {
    baseUrl,
    client: supertest.agent(baseUrl),
    radiusClient: supertest.agent(baseUrl).auth(environment.RADIUS_API_SECRET, { type: "bearer" }),
    environment: { ...environment, PORT: port },
    kill,
  };
}

/** Runs `node src/server.js` on a new database with one account. */
export async function startServerWithAccount(overrides) {
  const environment = await createTestEnvironment(createTemporaryDirectory(), overrides);
  const database = await openTestDatabase(environment.DATABASE_PATH);
  const account = await insertAccount(database);
  // With no other connection open, a restart has to recover the WAL file as in production.
  database.close();
  return { account, ...(await startServerProcess(environment)) };
}

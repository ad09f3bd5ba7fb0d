const { fork } = require("node:child_process");
const { once } = require("node:events");
const { mkdtemp, rm } = require("node:fs/promises");
const { tmpdir } = require("node:os");
const path = require("node:path");

/** Starts the real server with fixtures, on a free port and an empty temporary database. */
async function forkDevServer() {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "veranda-test-"));
  const serverProcess = fork(path.join(__dirname, "../../dev/server/index.js"), {
    env: {
      ...process.env,
      DEV_HOST: "127.0.0.1",
      DEV_PORT: "0",
      DEV_DATA_DIRECTORY: dataDirectory,
    },
    execArgv: [],
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  const exited = once(serverProcess, "exit");

  const [{ baseUrl }] = await Promise.race([
    once(serverProcess, "message"),
    exited.then(([exitCode]) => {
      throw new Error(`The dev server exited with code ${exitCode} before it was ready`);
    }),
  ]);

  async function stopServer() {
    serverProcess.kill();
    await exited;
    await rm(dataDirectory, { recursive: true, force: true });
  }

  return { baseUrl, stopServer };
}

module.exports = { forkDevServer };

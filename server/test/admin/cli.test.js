import path from "node:path";
import { beforeEach, describe, expect, it, onTestFinished } from "vitest";
import { acquireImportLock } from "../../src/admin/commands/acquireImportLock.js";
import { startServerProcess, startServerWithAccount } from "../durability/serverProcess.js";
import { encodePbf } from "../routing/pbfWriter.js";
import { createStreet, toOsmElements } from "../routing/streetNetwork.js";
import { startTestServer } from "../support/testServer.js";
import { createTemporaryDirectory } from "../support/temporaryDirectory.js";
import { writeInputFile } from "./fixtures.js";
import { runCommand } from "./runCommand.js";

const SERVER_DIRECTORY = path.join(import.meta.dirname, "../..");
const FAQ_LINES = ["id,question,answer,order", "cost,Is it free?,Yes.,1"];

let environment;
const runCli = (...cliArguments) =>
  runCommand(process.execPath, ["src/cli.js", ...cliArguments], {
    cwd: SERVER_DIRECTORY,
    env: environment,
  });

beforeEach(() => {
  environment = { DATABASE_PATH: path.join(createTemporaryDirectory(), "test.sqlite") };
});

describe("import commands", () => {
  it("print the summary of a dry run", async () => {
    expect(await runCli("import-faq", writeInputFile(FAQ_LINES), "--dry-run")).toEqual({
      exitCode: 0,
      stdout: "Dry run, nothing written: 1 added, 0 changed, 0 removed, 0 unchanged.\n",
      stderr: "",
    });
  });

  it("print line, column and cause of an invalid row and exit with 1", async () => {
    expect(await runCli("import-customers", writeInputFile(["customer_id,email", "1,"]))).toEqual({
      exitCode: 1,
      stdout: "",
      stderr:
        "The file is invalid; nothing was changed.\n  line 2, column email: the value is required\n",
    });
  });

  it("resolve a relative path against the directory in which npm was called", async () => {
    const npmArguments = [
      "--prefix",
      SERVER_DIRECTORY,
      "--no-update-notifier",
      "run",
      "admin",
      "--",
      "import-faq",
      "input.csv",
    ];
    const cwd = path.dirname(writeInputFile(FAQ_LINES));

    const { stdout } = await runCommand("npm", npmArguments, {
      cwd,
      env: { ...process.env, ...environment },
    });

    expect(stdout).toContain("Imported: 1 added");
  });

  it("name a file that does not exist", async () => {
    expect((await runCli("import-faq", "missing.csv")).stderr).toContain(
      "missing.csv does not exist",
    );
  });

  it("name a variable that is not set", async () => {
    expect((await runCli("import-osm", writeInputFile(""))).stderr).toContain(
      "WALK_GRAPH_PATH is not set",
    );
  });

  it("refuse a second run of the same import", async () => {
    onTestFinished(acquireImportLock(environment.DATABASE_PATH, "import-faq"));

    const { stderr } = await runCli("import-faq", writeInputFile(FAQ_LINES));

    expect(stderr).toContain("Another import-faq is running");
  });

  it("take effect on a running server", async () => {
    const { client, config } = await startTestServer();
    environment = { DATABASE_PATH: config.databasePath };
    await client.get("/faq").expect(200);

    await runCli("import-faq", writeInputFile(FAQ_LINES));

    expect((await client.get("/faq")).body.items).toMatchObject([{ question: "Is it free?" }]);
  });

  it("build a walk graph without DATABASE_PATH", async () => {
    environment = { WALK_GRAPH_PATH: path.join(createTemporaryDirectory(), "data/graph.bin") };
    const extract = encodePbf(toOsmElements([createStreet("Main Street", [0, 0], [900, 0])]));

    const { stdout } = await runCli("import-osm", writeInputFile(extract));

    expect(stdout).toContain(`Walk graph written to ${environment.WALK_GRAPH_PATH}`);
  });
});

describe("restore-database with a backup of a live server", () => {
  let server;
  let backupPath;

  async function signIn() {
    const { username, password } = server.account;
    return (await server.client.post("/auth/login").send({ username, password }).expect(200)).body
      .token;
  }

  const getFeed = (token, query) =>
    server.client.get("/access-points").auth(token, { type: "bearer" }).query(query);

  async function backUpAndRestore() {
    await runCli("backup-database", backupPath);
    await server.kill();
    await runCli("restore-database", backupPath);
    await startServerProcess(environment);
  }

  beforeEach(async () => {
    server = await startServerWithAccount();
    environment = server.environment;
    backupPath = path.join(createTemporaryDirectory(), "backup.sqlite");
  });

  it("is refused while the server runs", async () => {
    await runCli("backup-database", backupPath);

    expect((await runCli("restore-database", backupPath)).stderr).toContain(
      "is in use. Stop the server",
    );
  });

  it("makes the server answer 401 to an earlier token", async () => {
    const token = await signIn();

    await backUpAndRestore();

    expect((await getFeed(token)).status).toBe(401);
  });

  it("makes the server answer 410 to an earlier feed cursor", async () => {
    const { cursor } = (await getFeed(await signIn())).body;

    await backUpAndRestore();

    expect((await getFeed(await signIn(), { cursor })).status).toBe(410);
  });
});

import { statSync } from "node:fs";
import path from "node:path";

import { describe, expect, it, onTestFinished } from "vitest";

import { createTemporaryDirectory } from "../../test/support/temporaryDirectory.js";
import { openDatabase } from "./openDatabase.js";

async function createDatabaseFile(sql = "") {
  const databasePath = path.join(createTemporaryDirectory(), "data/veranda.sqlite");
  (await openDatabase(databasePath)).exec(sql).close();
  return databasePath;
}

describe("openDatabase", () => {
  it("creates a file that only its owner can read", async () => {
    expect(statSync(await createDatabaseFile()).mode & 0o777).toBe(0o600);
  });

  it("commits with synchronous=FULL after reopening", async () => {
    const database = await openDatabase(await createDatabaseFile());
    onTestFinished(() => database.close());

    expect(database.pragma("synchronous", { simple: true })).toBe(2);
  });

  it("refuses a database from a newer release", async () => {
    const databasePath = await createDatabaseFile(
      "INSERT INTO schema_version (version) VALUES (999)",
    );

    await expect(openDatabase(databasePath)).rejects.toThrow(
      "has schema version 999, written by a newer release",
    );
  });
});

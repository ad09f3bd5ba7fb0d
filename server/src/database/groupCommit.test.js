import path from "node:path";

import Database from "better-sqlite3";
import { describe, expect, it, onTestFinished } from "vitest";

import { createTemporaryDirectory } from "../../test/support/temporaryDirectory.js";
import { createGroupCommit } from "./groupCommit.js";

async function openConnections() {
  const database = new Database(path.join(createTemporaryDirectory(), "test.sqlite"), {
    timeout: 0,
  });
  database.exec("PRAGMA journal_mode = WAL; CREATE TABLE items (value INTEGER)");
  const otherConnection = new Database(database.name);
  onTestFinished(() => [database, otherConnection].forEach((connection) => connection.close()));
  return {
    otherConnection,
    commit: createGroupCommit(database),
    insertValue: (value) => database.prepare("INSERT INTO items VALUES (?)").run(value),
    readCommittedValues: () => otherConnection.prepare("SELECT value FROM items").pluck().all(),
  };
}

describe("group commit", () => {
  it("resolves only after the commit", async () => {
    const { commit, insertValue, readCommittedValues } = await openConnections();

    await commit(() => insertValue(1));

    expect(readCommittedValues()).toEqual([1]);
  });

  it("runs the operations of one iteration in one transaction", async () => {
    const { commit, insertValue, readCommittedValues } = await openConnections();

    const [, valuesDuringBatch] = await Promise.all([
      commit(() => insertValue(1)),
      commit(readCommittedValues),
    ]);

    expect(valuesDuringBatch).toEqual([]);
  });

  it("rolls back only the operation that throws", async () => {
    const { commit, insertValue, readCommittedValues } = await openConnections();
    function insertAndThrow() {
      insertValue(2);
      throw new Error("failed");
    }

    await Promise.allSettled([
      commit(() => insertValue(1)),
      commit(insertAndThrow),
      commit(() => insertValue(3)),
    ]);

    expect(readCommittedValues()).toEqual([1, 3]);
  });

  it("rejects when the transaction cannot begin", async () => {
    const { commit, insertValue, otherConnection } = await openConnections();
    otherConnection.exec("BEGIN IMMEDIATE");

    await expect(commit(() => insertValue(1))).rejects.toMatchObject({ code: "SQLITE_BUSY" });
  });
});

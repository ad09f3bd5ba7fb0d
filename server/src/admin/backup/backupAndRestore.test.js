import { copyFileSync, readdirSync, statSync, truncateSync, writeFileSync } from "node:fs";
import path from "node:path";
import { beforeEach, describe, expect, it } from "vitest";
import { openTestDatabase, selectRows } from "../../../test/admin/fixtures.js";
import { backupDatabase } from "./backupDatabase.js";
import { withConnection } from "./copyDatabase.js";
import { restoreDatabase } from "./restoreDatabase.js";
import { createTemporaryDirectory } from "../../../test/support/temporaryDirectory.js";

let database;
let databasePath;
let backupPath;

const selectValue = (filePath, sql) =>
  withConnection(filePath, (connection) => selectRows(connection, sql)[0][0]);
const selectEmail = (filePath) => selectValue(filePath, "SELECT email FROM customers");
const changeEmail = () => database.exec("UPDATE customers SET email = 'after@example.com'");

beforeEach(async () => {
  database = await openTestDatabase();
  databasePath = database.name;
  backupPath = path.join(createTemporaryDirectory(), "backup.sqlite");
  database.exec(`
    INSERT INTO customers (customer_ref, customer_ref_key, email) VALUES ('1', '1', 'before@example.com');
    INSERT INTO accounts (customer_id, username, password_changed_at) VALUES (1, 'user', 0);
    INSERT INTO sessions (id, account_id, refresh_token_hash, expires_at) VALUES ('s', 1, 'h', 0)`);
});

describe("backupDatabase", () => {
  it("writes a single file", async () => {
    await backupDatabase({ databasePath, outputPath: backupPath });

    expect(readdirSync(path.dirname(backupPath))).toEqual(["backup.sqlite"]);
  });

  it("makes the file readable only by its owner", async () => {
    await backupDatabase({ databasePath, outputPath: backupPath });

    expect(statSync(backupPath).mode & 0o777).toBe(0o600);
  });

  it("copies the state at its start while another connection commits", async () => {
    database.exec("CREATE TABLE padding AS SELECT zeroblob(20000000)");

    await backupDatabase({ databasePath, outputPath: backupPath, onProgress: changeEmail });

    expect(await selectEmail(backupPath)).toBe("before@example.com");
  });

  it("refuses to overwrite a file", async () => {
    await expect(backupDatabase({ databasePath, outputPath: databasePath })).rejects.toThrow(
      "already exists",
    );
  });

  it("refuses a database path that does not exist", async () => {
    await expect(
      backupDatabase({ databasePath: `${databasePath}.typo`, outputPath: backupPath }),
    ).rejects.toThrow("does not exist");
  });
});

describe("restoreDatabase", () => {
  const restoreBackup = () => restoreDatabase({ databasePath, backupPath });

  beforeEach(async () => {
    await backupDatabase({ databasePath, outputPath: backupPath });
    changeEmail();
    copyFileSync(`${databasePath}-wal`, `${databasePath}.wal-copy`);
    database.close();
  });

  it("restores the data of the backup", async () => {
    await restoreBackup();

    expect(await selectEmail(databasePath)).toBe("before@example.com");
  });

  it("ends all sessions", async () => {
    await restoreBackup();

    expect(await selectValue(databasePath, "SELECT count(*) FROM sessions")).toBe(0);
  });

  it("keeps the replaced database", async () => {
    const { archivePath } = await restoreBackup();

    expect(await selectEmail(archivePath)).toBe("after@example.com");
  });

  it("does not replay the WAL file of a crashed server", async () => {
    copyFileSync(`${databasePath}.wal-copy`, `${databasePath}-wal`);

    await restoreBackup();

    expect(await selectEmail(databasePath)).toBe("before@example.com");
  });

  it("replaces a corrupt database", async () => {
    writeFileSync(databasePath, "not a database");

    await restoreBackup();

    expect(await selectEmail(databasePath)).toBe("before@example.com");
  });

  it("creates the database on a new host", async () => {
    databasePath = path.join(createTemporaryDirectory(), "data", "new.sqlite");

    await restoreBackup();

    expect(await selectEmail(databasePath)).toBe("before@example.com");
  });

  it.each([
    ["text", (filePath) => writeFileSync(filePath, "id,name\n"), "file is not a database"],
    ["empty", (filePath) => writeFileSync(filePath, ""), "not a Veranda database"],
    ["truncated", (filePath) => truncateSync(filePath, 20_000), "malformed"],
    [
      "from a newer release",
      (filePath) =>
        withConnection(filePath, (backup) =>
          backup.exec("INSERT INTO schema_version (version) VALUES (999)"),
        ),
      "newer release",
    ],
  ])(
    "changes nothing when the backup is %s",
    async (_description, modifyBackup, expectedMessage) => {
      await modifyBackup(backupPath);

      await expect(restoreBackup()).rejects.toThrow(expectedMessage);
      expect(await selectEmail(databasePath)).toBe("after@example.com");
    },
  );
});

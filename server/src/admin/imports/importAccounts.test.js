import { beforeEach, describe, expect, it } from "vitest";
import { openTestDatabase, selectRows, writeInputFile } from "../../../test/admin/fixtures.js";
import { verifyPassword } from "../../auth/passwordHash.js";
import { importAccounts } from "./importAccounts.js";
import { importCustomers } from "./importCustomers.js";

let database;
const runImport = (rows, options) =>
  importAccounts(database, writeInputFile(["username,customer_id,password", ...rows]), options);
const selectAccounts = (columns) =>
  selectRows(database, `SELECT ${columns} FROM accounts ORDER BY id`);

beforeEach(async () => {
  database = await openTestDatabase();
  await importCustomers(
    database,
    writeInputFile(["customer_id,email", "C-1,a@example.com", "C-2,b@example.com"]),
  );
});

describe("importAccounts", () => {
  it("stores the lower-case username with its customer", async () => {
    await runImport(["Second.User,c-2,secret12"]);

    expect(selectAccounts("username, customer_id")).toEqual([["second.user", 2]]);
  });

  it("hashes a quoted password exactly as written, spaces included", async () => {
    await runImport(['user,C-1," sé""cret, 1 "']);

    const [[passwordHash]] = selectAccounts("password_hash");
    expect(await verifyPassword(passwordHash, ' sé"cret, 1 ')).toBe(true);
  });

  it.each(["user,C-1,different1", "renamed,C-1,different1"])(
    "does not overwrite an account with %s",
    async (row) => {
      await runImport(["user,C-1,secret12"]);
      const originalAccounts = selectAccounts("*");

      await runImport([row]);

      expect(selectAccounts("*")).toEqual(originalAccounts);
    },
  );

  it("does not take the space after each separator as part of the password", async () => {
    await importAccounts(
      database,
      writeInputFile(["username, customer_id, password", "user, C-1, secret12"]),
    );

    const [[passwordHash]] = selectAccounts("password_hash");
    expect(await verifyPassword(passwordHash, "secret12")).toBe(true);
  });

  it("reports a customer who already has another username", async () => {
    await runImport(["user,C-1,secret12"]);

    expect(await runImport(["second,C-2,secret12", "renamed,C-1,secret12"])).toMatchObject({
      addedCount: 1,
      unchangedCount: 1,
      warnings: [
        "Rows whose customer keeps an account with another username: 1, the first on line 3.",
      ],
    });
  });

  it("refuses a username that belongs to another customer", async () => {
    await runImport(["user,C-1,secret12"]);

    await expect(runImport(["USER,C-2,secret12"])).rejects.toThrow(
      '"user" belongs to customer "C-1"',
    );
  });

  it.each([
    ["other,C-9,secret12", 'line 3, column customer_id: no customer has the ID "C-9"'],
    ["other,C2,secret12", 'no customer has the ID "C2"; the closest is "C-2"'],
    ["other,C-2,secret12  ", "line 3, column password: the value begins or ends with a space"],
    ["other,C-2,se\u0301cret12", "a decomposed accent"],
    ["other,C-2,secret\u00a012", "a no-break space"],
    ["User,C-2,secret12", "line 3, column username: duplicate of line 2"],
    ["other,C-1,secret12", "line 3, column customer_id: duplicate of line 2"],
  ])("creates no account when a later row is %s", async (row, expectedMessage) => {
    await expect(runImport(["user,C-1,secret12", row])).rejects.toThrow(expectedMessage);
    expect(selectAccounts("username")).toEqual([]);
  });

  it("only counts in a dry run", async () => {
    expect(await runImport(["user,C-1,secret12"], { dryRun: true })).toMatchObject({
      addedCount: 1,
    });
    expect(selectAccounts("username")).toEqual([]);
  });
});

import { beforeEach, describe, expect, it } from "vitest";
import { openTestDatabase, selectRows, writeInputFile } from "../../../test/admin/fixtures.js";
import { importCustomers } from "./importCustomers.js";
import { importMobileUsage } from "./importMobileUsage.js";

const HEADER = "msisdn,month,used_bytes,allowance_bytes";
const MARCH_ROW = "+46 70 174 06 05,March 2026,4509715660,5368709120";

let database;
const runImport = (lines, options) => importMobileUsage(database, writeInputFile(lines), options);
const selectUsage = (columns) => selectRows(database, `SELECT ${columns} FROM mobile_usage`);

beforeEach(async () => {
  database = await openTestDatabase();
  await importCustomers(
    database,
    writeInputFile(["customer_id,email,msisdn", "1,a@example.com,46701740605"]),
  );
  await runImport([HEADER, MARCH_ROW]);
});

describe("importMobileUsage", () => {
  it("stores normalized values", () => {
    expect(selectUsage("msisdn, month, used_bytes, allowance_bytes")).toEqual([
      ["46701740605", "2026-03", 4509715660, 5368709120],
    ]);
  });

  it("counts added and changed rows", async () => {
    const summary = await runImport([HEADER, "46701740605,2026-03,1,", "46701740605,2026-04,2,"]);

    expect(summary).toMatchObject({ addedCount: 1, changedCount: 1, unchangedCount: 0 });
  });

  it("keeps the allowance when its column is absent", async () => {
    await runImport(["msisdn,month,used_bytes", "46701740605,2026-03,7"]);

    expect(selectUsage("used_bytes, allowance_bytes")).toEqual([[7, 5368709120]]);
  });

  it("clears the allowance when its field is empty", async () => {
    await runImport([HEADER, "46701740605,2026-03,7,"]);

    expect(selectUsage("allowance_bytes")).toEqual([[null]]);
  });

  it("renews the measurement time of an unchanged row", async () => {
    database.exec("UPDATE mobile_usage SET measured_at = 0");

    await runImport([HEADER, MARCH_ROW]);

    expect(selectUsage("measured_at > 0")).toEqual([[1]]);
  });

  it("skips and reports a number that no customer has", async () => {
    const { warnings } = await runImport([HEADER, "46701740699,2026-03,1,"]);

    expect(warnings).toEqual([
      "Rows skipped because no customer has their msisdn: 1, the first on line 2.",
    ]);
    expect(selectUsage("msisdn")).toEqual([["46701740605"]]);
  });

  it("refuses two spellings of one number and month", async () => {
    await expect(runImport([HEADER, MARCH_ROW, "0046701740605,03/2026,1,"])).rejects.toThrow(
      "line 3, column msisdn and month: duplicate of line 2",
    );
  });

  it("writes nothing in a dry run", async () => {
    await runImport([HEADER, "46701740605,2026-03,7,"], { dryRun: true });

    expect(selectUsage("used_bytes")).toEqual([[4509715660]]);
  });
});

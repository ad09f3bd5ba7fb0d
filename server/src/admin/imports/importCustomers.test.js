import { beforeEach, describe, expect, it } from "vitest";
import {
  generateLines,
  openTestDatabase,
  selectRows,
  writeInputFile,
} from "../../../test/admin/fixtures.js";
import { importCustomers } from "./importCustomers.js";
import { importMobileUsage } from "./importMobileUsage.js";

const HEADER = "customer_id,email,national_id,name,msisdn,status";
const FULL_ROW = "00-1,first@example.com,850101-1234,First Customer,+46 70 174 06 05,Suspended";

let database;
const runImport = (lines, options) => importCustomers(database, writeInputFile(lines), options);
const selectCustomers = (columns) =>
  selectRows(database, `SELECT ${columns} FROM customers ORDER BY id`);

beforeEach(async () => {
  database = await openTestDatabase();
  await runImport([HEADER, FULL_ROW]);
});

describe("importCustomers", () => {
  it("stores normalized values and keeps leading zeros", () => {
    expect(
      selectCustomers("customer_ref, customer_ref_key, national_id_key, msisdn, status"),
    ).toEqual([["00-1", "001", "8501011234", "46701740605", "suspended"]]);
  });

  it("counts added, changed and unchanged rows", async () => {
    await runImport([HEADER, "2,second@example.com,,,,"]);

    const summary = await runImport([
      HEADER,
      FULL_ROW,
      "2,new@example.com,,,,",
      "3,third@example.com,,,,",
    ]);

    expect(summary).toMatchObject({ addedCount: 1, changedCount: 1, unchangedCount: 1 });
  });

  it("keeps the values of absent columns", async () => {
    await runImport(["customer_id,email", "00-1,new@example.com"]);

    expect(selectCustomers("email, national_id_key, name, msisdn, status")).toEqual([
      ["new@example.com", "8501011234", "First Customer", "46701740605", "suspended"],
    ]);
  });

  it("reports an unknown column that may be a misspelled optional one", async () => {
    const { warnings } = await runImport([HEADER.replace("status", "state"), FULL_ROW]);

    expect(warnings).toEqual(['Columns ignored: "state". Columns not found: status.']);
  });

  it("clears the values of empty fields", async () => {
    await runImport([HEADER, "00-1,first@example.com,,,,active"]);

    expect(selectCustomers("national_id_key, name, msisdn")).toEqual([[null, null, null]]);
  });

  it("does not reactivate a customer whose status field is empty", async () => {
    await runImport([HEADER, "00-1,first@example.com,,,,"]);

    expect(selectCustomers("status")).toEqual([["suspended"]]);
  });

  it("writes nothing in a dry run", async () => {
    await runImport([HEADER, "00-1,new@example.com,,,,", "2,second@example.com,,,,"], {
      dryRun: true,
    });

    expect(selectCustomers("email")).toEqual([["first@example.com"]]);
  });

  it("writes nothing when the last of many rows is invalid", async () => {
    const rows = generateLines(5000, (index) => `C${index},customer@example.com`);

    await expect(runImport(["customer_id,email", ...rows, "C,invalid"])).rejects.toThrow(
      "line 5002, column email",
    );
    expect(selectCustomers("count(*)")).toEqual([[1]]);
  });

  it("completes an interrupted import when run again", async () => {
    const lines = [
      "customer_id,email",
      ...generateLines(30_000, (index) => `C${index},customer@example.com`),
    ];
    const onProgress = (phase) => {
      if (phase === "Writing") throw new Error("interrupted");
    };
    await expect(runImport(lines, { onProgress })).rejects.toThrow("interrupted");

    await runImport(lines);

    expect(selectCustomers("count(*)")).toEqual([[30_001]]);
  });
});

describe("importCustomers with mobile usage", () => {
  const REASSIGNMENT = [HEADER, "2,second@example.com,,,0046701740605,"];
  const selectUsage = () => selectRows(database, "SELECT used_bytes FROM mobile_usage");

  beforeEach(async () => {
    await importMobileUsage(
      database,
      writeInputFile(["msisdn,month,used_bytes", "46701740605,2026-03,500"]),
    );
  });

  it("takes a reassigned msisdn from its previous holder", async () => {
    await runImport(REASSIGNMENT);

    expect(selectCustomers("msisdn")).toEqual([[null], ["46701740605"]]);
  });

  it("reports a reassigned msisdn", async () => {
    const { warnings } = await runImport(REASSIGNMENT);

    expect(warnings).toEqual([
      "Rows that take an msisdn from another customer: 1, the first on line 2.",
    ]);
  });

  it("deletes the usage of a reassigned msisdn", async () => {
    await runImport(REASSIGNMENT);

    expect(selectUsage()).toEqual([]);
  });

  it("deletes the usage of an msisdn that its holder gives up", async () => {
    await runImport(["customer_id,email,msisdn", "00-1,first@example.com,"]);

    expect(selectUsage()).toEqual([]);
  });

  it.each([
    ["customer_id,email,msisdn", "00-1,new@example.com,46701740605"],
    ["customer_id,email", "00-1,new@example.com"],
  ])("keeps the usage when a file of %s changes only the email", async (header, row) => {
    await runImport([header, row]);

    expect(selectUsage()).toEqual([[500]]);
  });
});

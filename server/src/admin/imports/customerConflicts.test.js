import fc from "fast-check";
import { beforeEach, describe, expect, it } from "vitest";
import {
  generateLines,
  openTestDatabase,
  selectRows,
  writeInputFile,
} from "../../../test/admin/fixtures.js";
import { InvalidFileError } from "../csv/validationErrors.js";
import { importCustomers } from "./importCustomers.js";

const HEADER = "customer_id,national_id,email";
const SELECT_AMBIGUOUS_KEYS = `
  SELECT key FROM (SELECT id, customer_ref_key AS key FROM customers UNION SELECT id, national_id_key FROM customers)
  WHERE key IS NOT NULL GROUP BY key HAVING count(*) > 1`;

let database;
const runImport = (lines) => importCustomers(database, writeInputFile(lines));

function ignoreInvalidFile(error) {
  if (!(error instanceof InvalidFileError)) throw error;
}

beforeEach(async () => {
  database = await openTestDatabase();
  await runImport([HEADER, "A-12,111,a@example.com", "B,222,b@example.com"]);
});

describe("customer keys", () => {
  it.each([
    [
      ["C-1,,c@example.com", "c1,,d@example.com"],
      "line 3, column customer_id: duplicate of line 2",
    ],
    [
      ["C,3-3,c@example.com", "D,33,d@example.com"],
      "line 3, column national_id: duplicate of line 2",
    ],
    [
      ["C,44,c@example.com", "44,,d@example.com"],
      "line 2, column national_id: the value equals the customer_id on line 3",
    ],
    [
      ["C,a12,c@example.com"],
      "line 2, column national_id: the value equals another customer's customer_id",
    ],
    [
      ["C,222,c@example.com"],
      'line 2, column national_id: the value is the national ID of customer "B"',
    ],
    [
      ["222,,c@example.com"],
      'line 2, column customer_id: the value is the national ID of customer "B"',
    ],
    [["A1-2,,c@example.com"], '"A1-2" differs only in punctuation from customer "A-12"'],
  ])("refuses %j", async (rows, expectedMessage) => {
    await expect(runImport([HEADER, ...rows])).rejects.toThrow(expectedMessage);
  });

  it("refuses a customer ID equal to a national ID that the file leaves in place", async () => {
    const lines = ["customer_id,email", "B,b@example.com", "222,c@example.com"];

    await expect(runImport(lines)).rejects.toThrow('is the national ID of customer "B"');
  });

  it("refuses one msisdn for two customers", async () => {
    const lines = [
      "customer_id,email,msisdn",
      "C,c@example.com,+46701740605",
      "D,d@example.com,0046701740605",
    ];

    await expect(runImport(lines)).rejects.toThrow("line 3, column msisdn: duplicate of line 2");
  });

  it("accepts another spelling of a customer ID when the email is the same", async () => {
    expect(await runImport([HEADER, "a 12,111,a@example.com"])).toMatchObject({
      unchangedCount: 1,
    });
  });

  it("lets two customers swap national IDs", async () => {
    await runImport([HEADER, "A-12,222,a@example.com", "B,111,b@example.com"]);

    expect(selectRows(database, "SELECT national_id_key FROM customers ORDER BY id")).toEqual([
      ["222"],
      ["111"],
    ]);
  });

  it("has one holder of a national ID at every commit while the ID moves between batches", async () => {
    const otherRows = generateLines(10_000, (index) => `C${index},,c@example.com`);
    const lines = [HEADER, "A-12,222,a@example.com", ...otherRows, "B,333,b@example.com"];
    const ambiguousKeys = [];
    const onProgress = () => ambiguousKeys.push(...selectRows(database, SELECT_AMBIGUOUS_KEYS));

    await importCustomers(database, writeInputFile(lines), { onProgress });

    expect(ambiguousKeys).toEqual([]);
  });

  it("never lets one key identify two customers, after any sequence of files", async () => {
    const keys = fc.constantFrom("1", "2", "3", "4", "5", "1-2", "12");
    const rows = fc.tuple(keys, fc.option(keys, { nil: "" })).map((ids) => `${ids},c@example.com`);
    const headers = fc.constantFrom(HEADER, "customer_id,ignored,email");
    const files = fc.tuple(headers, fc.array(rows, { maxLength: 3 })).map((parts) => parts.flat());

    await fc.assert(
      fc.asyncProperty(fc.array(files, { maxLength: 5 }), async (sequence) => {
        database.exec("DELETE FROM customers");
        for (const lines of sequence) await runImport(lines).catch(ignoreInvalidFile);

        expect(selectRows(database, SELECT_AMBIGUOUS_KEYS)).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

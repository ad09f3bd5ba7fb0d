import { beforeEach, describe, expect, it } from "vitest";
import { openTestDatabase, selectRows, writeInputFile } from "../../../test/admin/fixtures.js";
import { importFaq } from "./importFaq.js";

const ORIGINAL_ROWS = [
  "cost,Is it free?,Yes.,1",
  "speed,Is it fast?,Yes.,2",
  "range,How far?,50 m.,3",
];

let database;
const runImport = (rows, options) =>
  importFaq(database, writeInputFile(["id,question,answer,order", ...rows]), options);
const selectItems = (columns) => selectRows(database, `SELECT ${columns} FROM faq_items`);

beforeEach(async () => {
  database = await openTestDatabase();
  await runImport(ORIGINAL_ROWS);
  database.exec("UPDATE faq_items SET updated_at = 0");
});

describe("importFaq", () => {
  it("replaces the list, keeping the line breaks of answers", async () => {
    await runImport(['setup,How?,"Sign in.\r\n\r\nTap ""Install"".",10']);

    expect(selectItems("id, question, answer, sort_order")).toEqual([
      ["setup", "How?", 'Sign in.\n\nTap "Install".', 10],
    ]);
  });

  it("counts added, changed, removed and unchanged rows", async () => {
    const summary = await runImport([
      ORIGINAL_ROWS[0],
      "speed,Is it fast?,Yes.,9",
      "new,Why?,Because.,4",
    ]);

    expect(summary).toMatchObject({
      addedCount: 1,
      changedCount: 1,
      removedCount: 1,
      unchangedCount: 1,
    });
  });

  it("advances the update time when an item is only removed", async () => {
    await runImport(ORIGINAL_ROWS.slice(1));

    expect(selectItems("max(updated_at) > 0")).toEqual([[1]]);
  });

  it("keeps the update time when nothing differs", async () => {
    await runImport(ORIGINAL_ROWS);

    expect(selectItems("max(updated_at)")).toEqual([[0]]);
  });

  it("refuses a file without rows", async () => {
    await expect(runImport([])).rejects.toThrow("no rows below its header");
  });

  it("writes nothing in a dry run", async () => {
    await runImport(["new,Why?,Because.,4"], { dryRun: true });

    expect(selectItems("count(*)")).toEqual([[3]]);
  });
});

import { parseIdentifier } from "../fields/identifiers.js";
import { parseInteger } from "../fields/numbers.js";
import { parseMultilineText, parseText } from "../fields/text.js";
import { countRows, withStagedFile } from "./staging.js";

const COLUMNS = [
  { name: "id", parse: parseIdentifier },
  { name: "question", parse: (text) => parseText(text, 300) },
  { name: "answer", parse: (text) => parseMultilineText(text, 10_000) },
  { name: "order", parse: parseInteger },
];

const UNCHANGED_ROWS = `staged JOIN faq_items USING (id, question, answer) WHERE sort_order = "order"`;

// Every item gets the new time, so that a removal also advances the list's updatedAt.
function replaceItems(database) {
  database.exec("DELETE FROM faq_items");
  database
    .prepare(
      `INSERT INTO faq_items (id, question, answer, sort_order, updated_at)
       SELECT id, question, answer, "order", ? FROM staged`,
    )
    .run(Date.now());
}

/**
 * Replaces the FAQ with the items of a CSV file.
 * @param {import("better-sqlite3").Database} database
 * @param {string} filePath
 * @param {import("./staging.js").ImportOptions} [options]
 */
export function importFaq(database, filePath, { dryRun, onProgress } = {}) {
  const source = { filePath, columns: COLUMNS, uniqueKeys: [["id"]], onProgress };
  return withStagedFile(database, source, async ({ rowCount }) => {
    if (rowCount === 0) {
      throw new Error("The file has no rows below its header; nothing was changed.");
    }

    const addedCount = countRows(database, "staged WHERE id NOT IN (SELECT id FROM faq_items)");
    const removedCount = countRows(database, "faq_items WHERE id NOT IN (SELECT id FROM staged)");
    const unchangedCount = countRows(database, UNCHANGED_ROWS);
    const changedCount = rowCount - addedCount - unchangedCount;

    const hasChanges = addedCount + changedCount + removedCount > 0;
    if (hasChanges && !dryRun) database.transaction(replaceItems).immediate(database);
    return { addedCount, changedCount, removedCount, unchangedCount, warnings: [] };
  });
}

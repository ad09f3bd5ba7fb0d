import { readCsv } from "../csv/readCsv.js";
import { createErrorCollector } from "../csv/validationErrors.js";

const INSERT_BATCH_SIZE = 2000;

/**
 * @typedef {object} ImportOptions
 * @property {boolean} [dryRun] Validate and count without writing.
 * @property {(phase: "Validating" | "Writing", fraction: number) => void} [onProgress]
 */

/**
 * @typedef {object} ImportSummary
 * @property {number} addedCount
 * @property {number} changedCount
 * @property {number} removedCount
 * @property {number} unchangedCount
 * @property {string[]} warnings
 */

const getKeyColumnName = ({ name, toKey }) => (toKey ? `${name}_key` : name);

async function loadRows(database, filePath, columns, onProgress) {
  const keyedColumns = columns.filter(({ toKey }) => toKey);
  const names = [...columns.map(({ name }) => name), ...keyedColumns.map(getKeyColumnName)];
  const definitions = names.map((name) => `"${name}"`).join(", ");
  database.exec(`CREATE TEMP TABLE staged (line INTEGER PRIMARY KEY, ${definitions})`);

  const insertRow = database.prepare(`INSERT INTO staged VALUES (?${", ?".repeat(names.length)})`);
  const pendingRows = [];
  const flushRows = database.transaction(() => {
    for (const values of pendingRows.splice(0)) insertRow.run(values);
  });

  function onRow(row, line) {
    const values = columns.map(({ name }) => row[name] ?? null);
    const keys = keyedColumns.map(({ name, toKey }) => (row[name] ? toKey(row[name]) : null));
    pendingRows.push([line, ...values, ...keys]);
    if (pendingRows.length === INSERT_BATCH_SIZE) flushRows();
  }

  const file = await readCsv(filePath, { columns, onRow, onProgress });
  flushRows();
  return file;
}

/** Indexes a key of `staged` and returns a query for the rows that repeat it. */
function indexUniqueKey(database, keyColumns) {
  const names = keyColumns.map(({ name }) => name);
  const key = keyColumns.map(getKeyColumnName).join(", ");
  database.exec(`CREATE INDEX temp.staged_by_${names.join("_")} ON staged (${key})`);
  return `
    SELECT line, '${names.join(" and ")}' AS column, 'duplicate of line ' || first_line AS cause
    FROM (SELECT ${key}, min(line) AS first_line FROM staged GROUP BY ${key} HAVING count(*) > 1)
    CROSS JOIN staged USING (${key})
    WHERE line > first_line`;
}

/** Throws InvalidFileError if any of `errorQueries` selects a row of (line, column, cause). */
export function assertNoErrors(database, errorQueries) {
  const errors = createErrorCollector();
  for (const sql of errorQueries) {
    for (const rowError of database.prepare(sql).iterate()) errors.add(rowError);
  }
  errors.throwIfAny();
}

/**
 * Validates a CSV file into the temporary table `staged`, and runs `callback` while it exists.
 * The table has `line`, each column by name, and `<name>_key` for a column with `toKey`. It spills
 * to disk and locks nothing in the main database, so neither memory nor the server's latency
 * depends on the file's size.
 * @param {import("better-sqlite3").Database} database
 * @param {object} source
 * @param {string} source.filePath
 * @param {(import("../csv/readCsv.js").Column & { toKey?: Function })[]} source.columns
 * @param {string[][]} source.uniqueKeys The column names of each key.
 * @param {ImportOptions["onProgress"]} [source.onProgress]
 * @param {(file: { columnNames: string[], rowCount: number }) => Promise<ImportSummary>} callback
 */
export async function withStagedFile(database, source, callback) {
  const { filePath, columns, uniqueKeys, onProgress } = source;
  try {
    const file = await loadRows(database, filePath, columns, (fraction) =>
      onProgress?.("Validating", fraction),
    );
    const keys = uniqueKeys.map((names) => columns.filter(({ name }) => names.includes(name)));
    const duplicateQueries = keys.map((keyColumns) => indexUniqueKey(database, keyColumns));
    assertNoErrors(database, duplicateQueries);
    const summary = await callback(file);
    return { ...summary, warnings: [...file.warnings, ...summary.warnings] };
  } finally {
    database.exec("DROP TABLE IF EXISTS temp.staged");
  }
}

/** Counts the rows of `tableExpression`: the SQL that follows FROM. */
export function countRows(database, tableExpression) {
  return database.prepare(`SELECT count(*) FROM ${tableExpression}`).pluck().get();
}

/**
 * Deletes the staged rows that satisfy the SQL `condition` and returns their count. Call it after
 * validation: it drops the key indexes, which would cost far more to update than the table.
 */
export function discardStagedRows(database, condition) {
  for (const { name } of database.pragma("temp.index_list(staged)")) {
    database.exec(`DROP INDEX temp.${name}`);
  }
  return database.prepare(`DELETE FROM staged WHERE ${condition}`).run().changes;
}

/** Returns a list with one warning if any staged row satisfies `condition`, otherwise an empty one. */
export function listWarnings(database, condition, description) {
  const { rowCount, firstLine } = database
    .prepare(`SELECT count(*) AS rowCount, min(line) AS firstLine FROM staged WHERE ${condition}`)
    .get();
  return rowCount === 0 ? [] : [`${description}: ${rowCount}, the first on line ${firstLine}.`];
}

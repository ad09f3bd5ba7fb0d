import { setTimeout as delay } from "node:timers/promises";

const ROWS_PER_SLICE = 500;
const TRANSACTION_BUDGET_MS = 40;
// Spans several of the server's attempts to take the lock; see database/groupCommit.js.
const MIN_PAUSE_MS = 10;

/** The SQL condition that restricts a statement to the current slice of staged rows. */
export const IS_IN_SLICE = "line IN (SELECT value FROM json_each(:lines))";

/**
 * Runs `statements` for each slice of the staged rows. Transactions are short and have pauses
 * between them, because the server's writes wait for the same lock.
 * @param {import("better-sqlite3").Database} database
 * @param {string[]} statements SQL that uses IS_IN_SLICE; :now is the import's time.
 * @param {object} options
 * @param {string} [options.orderBy] SQL for the order in which rows are written.
 * @param {import("./staging.js").ImportOptions["onProgress"]} [options.onProgress]
 */
export async function commitInBatches(database, statements, { orderBy = "line", onProgress }) {
  const preparedStatements = statements.map((sql) => database.prepare(sql));
  const lines = database.prepare(`SELECT line FROM staged ORDER BY ${orderBy}`).pluck().all();
  const now = Date.now();
  let writtenCount = 0;

  const writeBatch = database.transaction(() => {
    const deadline = performance.now() + TRANSACTION_BUDGET_MS;
    do {
      const slice = lines.slice(writtenCount, writtenCount + ROWS_PER_SLICE);
      const parameters = { lines: JSON.stringify(slice), now };
      for (const statement of preparedStatements) statement.run(parameters);
      writtenCount += slice.length;
    } while (writtenCount < lines.length && performance.now() < deadline);
  });

  while (writtenCount < lines.length) {
    const startTime = performance.now();
    writeBatch.immediate();
    // On an overloaded host the server retries late, so the pause grows with the commit time.
    const pauseMs = Math.max(MIN_PAUSE_MS, (performance.now() - startTime) / 4);
    onProgress?.("Writing", writtenCount / lines.length);
    if (writtenCount < lines.length) await delay(pauseMs);
  }
}

import { setTimeout as delay } from "node:timers/promises";

const ROWS_PER_RANGE = 250;
const TRANSACTION_BUDGET_MS = 40;
// A server that waits for the write lock polls at least every 25 ms during its first 128 ms.
const PAUSE_MS = 25;

/**
 * Runs `statements` for consecutive ranges of staged rows, bound as :firstLine and :lastLine.
 * Transactions are short and have pauses between them, because a server that waits for SQLite's
 * write lock blocks its event loop.
 * @param {import("better-sqlite3").Database} database
 * @param {string[]} statements SQL; :now is the import's time.
 * @param {import("./staging.js").ImportOptions["onProgress"]} [onProgress]
 */
export async function commitInBatches(database, statements, onProgress) {
  const preparedStatements = statements.map((sql) => database.prepare(sql));
  const ranges = listRanges(database);
  const now = Date.now();
  let rangeIndex = 0;

  const writeBatch = database.transaction(() => {
    const deadline = performance.now() + TRANSACTION_BUDGET_MS;
    do {
      for (const statement of preparedStatements) statement.run({ ...ranges[rangeIndex], now });
      rangeIndex += 1;
    } while (rangeIndex < ranges.length && performance.now() < deadline);
  });

  while (rangeIndex < ranges.length) {
    if (rangeIndex > 0) await delay(PAUSE_MS);
    writeBatch.immediate();
    onProgress?.("Writing", rangeIndex / ranges.length);
  }
}

function listRanges(database) {
  const lines = database.prepare("SELECT line FROM staged ORDER BY line").pluck().all();
  return Array.from({ length: Math.ceil(lines.length / ROWS_PER_RANGE) }, (_, index) => ({
    firstLine: lines[index * ROWS_PER_RANGE],
    lastLine: lines[(index + 1) * ROWS_PER_RANGE - 1] ?? lines.at(-1),
  }));
}

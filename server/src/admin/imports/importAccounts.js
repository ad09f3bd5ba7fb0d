import { hashPassword } from "../../auth/passwordHash.js";
import { normalizeCustomerRef } from "../../lib/identifiers.js";
import { parseCustomerId, parsePassword, parseUsername } from "../fields/identifiers.js";
import {
  assertNoErrors,
  countRows,
  discardStagedRows,
  listWarnings,
  withStagedFile,
} from "./staging.js";

const HASH_BATCH_SIZE = 64;

const COLUMNS = [
  { name: "username", parse: parseUsername },
  { name: "customer_id", parse: parseCustomerId, toKey: normalizeCustomerRef },
  { name: "password", parse: parsePassword, isSensitive: true, keepsWhitespace: true },
];

// The spelling must match too: "12-3" has the key of "1-23" but may be another customer.
const SELECT_UNKNOWN_CUSTOMERS = `
  SELECT line, 'customer_id' AS column,
    format('no customer has the ID "%s"; %s', customer_id, iif(
      customer_ref IS NULL, 'run import-customers first', format('the closest is "%s"', customer_ref)
    )) AS cause
  FROM staged LEFT JOIN customers ON customer_ref_key = customer_id_key
  WHERE customer_ref IS NOT customer_id COLLATE NOCASE`;

const SELECT_USERNAME_CONFLICTS = `
  SELECT line, 'username' AS column,
    format('"%s" belongs to customer "%s"', username, customer_ref) AS cause
  FROM staged
  CROSS JOIN accounts USING (username)
  CROSS JOIN customers ON customers.id = accounts.customer_id
  WHERE customer_ref_key <> customer_id_key`;

const STORED_USERNAME = `(
  SELECT username FROM customers JOIN accounts ON accounts.customer_id = customers.id
  WHERE customer_ref_key = staged.customer_id_key)`;

// DO NOTHING: a customer may get an account through the app while the import runs.
const INSERT_ACCOUNT = `
  INSERT INTO accounts (customer_id, username, password_hash, password_changed_at)
  SELECT customers.id, username, :passwordHash, :now
  FROM staged JOIN customers ON customer_ref_key = customer_id_key
  WHERE line = :line
  ON CONFLICT DO NOTHING`;

/** Hashes outside the transactions, which are therefore short. Returns the inserted row count. */
async function insertAccounts(database, onProgress) {
  const selectBatch = database.prepare(
    "SELECT line, password FROM staged WHERE line > ? ORDER BY line LIMIT ?",
  );
  const insertAccount = database.prepare(INSERT_ACCOUNT);
  const rowCount = countRows(database, "staged");
  let insertedCount = 0;
  const insertBatch = database.transaction((rows) => {
    for (const row of rows) insertedCount += insertAccount.run({ ...row, now: Date.now() }).changes;
  });
  const hashRow = async ({ line, password }) => ({
    line,
    passwordHash: await hashPassword(password),
  });

  let lastLine = 0;
  for (let offset = 0; offset < rowCount; offset += HASH_BATCH_SIZE) {
    const rows = selectBatch.all(lastLine, HASH_BATCH_SIZE);
    insertBatch.immediate(await Promise.all(rows.map(hashRow)));
    lastLine = rows.at(-1).line;
    onProgress?.("Writing", (offset + rows.length) / rowCount);
  }
  return insertedCount;
}

/**
 * Creates accounts from a CSV file of existing credentials. It never changes an account.
 * @param {import("better-sqlite3").Database} database
 * @param {string} filePath
 * @param {import("./staging.js").ImportOptions} [options]
 */
export function importAccounts(database, filePath, { dryRun, onProgress } = {}) {
  const source = {
    filePath,
    columns: COLUMNS,
    uniqueKeys: [["username"], ["customer_id"]],
    onProgress,
  };
  return withStagedFile(database, source, async () => {
    assertNoErrors(database, [SELECT_UNKNOWN_CUSTOMERS, SELECT_USERNAME_CONFLICTS]);

    const warnings = listWarnings(
      database,
      `${STORED_USERNAME} <> username`,
      "Rows whose customer keeps an account with another username",
    );
    const unchangedCount = discardStagedRows(database, `${STORED_USERNAME} IS NOT NULL`);
    const addedCount = dryRun
      ? countRows(database, "staged")
      : await insertAccounts(database, onProgress);
    return { addedCount, changedCount: 0, removedCount: 0, unchangedCount, warnings };
  });
}

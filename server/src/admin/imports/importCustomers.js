import { normalizeCustomerRef } from "../../lib/identifiers.js";
import {
  parseCustomerId,
  parseEmail,
  parseMsisdn,
  parseNationalId,
} from "../fields/identifiers.js";
import { parseChoice, parseText } from "../fields/text.js";
import { commitInBatches, IS_IN_SLICE } from "./commitInBatches.js";
import { listConflictQueries } from "./customerConflicts.js";
import {
  assertNoErrors,
  countRows,
  discardStagedRows,
  listWarnings,
  withStagedFile,
} from "./staging.js";

const COLUMNS = [
  { name: "customer_id", parse: parseCustomerId, toKey: normalizeCustomerRef },
  { name: "email", parse: parseEmail },
  {
    name: "national_id",
    parse: parseNationalId,
    toKey: normalizeCustomerRef,
    isOptional: true,
    isSensitive: true,
  },
  { name: "name", parse: (text) => parseText(text, 200), isOptional: true },
  { name: "msisdn", parse: parseMsisdn, isOptional: true },
  { name: "status", parse: (text) => parseChoice(text, ["active", "suspended"]), isOptional: true },
];
const UNIQUE_KEYS = [["customer_id"], ["national_id"], ["msisdn"]];

const IS_SAME_CUSTOMER = "stored.customer_ref_key = staged.customer_id_key";
const JOINED_ROWS = `staged LEFT JOIN customers AS stored ON ${IS_SAME_CUSTOMER}`;

// In file order nearly every row rewrites its own page of the national ID index and of the msisdn
// index. Grouping the rows into coarse ranges of both keys lets one transaction share pages.
const ROWS_PER_KEY_RANGE = 100_000;
const WRITE_ORDER = `
  row_number() OVER (ORDER BY national_id_key) / ${ROWS_PER_KEY_RANGE},
  row_number() OVER (ORDER BY msisdn) / ${ROWS_PER_KEY_RANGE},
  line`;

const REASSIGNS_MSISDN = `EXISTS (
  SELECT 1 FROM customers AS stored WHERE msisdn = staged.msisdn AND NOT ${IS_SAME_CUSTOMER})`;

// Covers the number that a customer gives up and the one that they receive.
const DELETE_PREVIOUS_USAGE = `
  WITH changes AS (
    SELECT stored.msisdn AS old_msisdn, staged.msisdn AS new_msisdn FROM ${JOINED_ROWS}
    WHERE ${IS_IN_SLICE} AND stored.msisdn IS NOT staged.msisdn)
  DELETE FROM mobile_usage
  WHERE msisdn IN (SELECT old_msisdn FROM changes UNION ALL SELECT new_msisdn FROM changes)`;

// The previous holder's own row may be in a later batch, and no commit may leave two holders.
const buildReleaseStatement = (storedColumn, stagedColumn) => `
  UPDATE customers SET ${storedColumn} = NULL
  WHERE id IN (
    SELECT id FROM staged
    CROSS JOIN customers AS stored ON stored.${storedColumn} = staged.${stagedColumn}
    WHERE ${IS_IN_SLICE} AND NOT ${IS_SAME_CUSTOMER})`;

/** Returns SQL for a customer's email, national ID key, name, msisdn and status after the import. */
function buildNewValues(columnNames) {
  const getSource = (name) => (columnNames.includes(name) ? "staged" : "stored");
  return `staged.email, ${getSource("national_id")}.national_id_key, ${getSource("name")}.name,
    ${getSource("msisdn")}.msisdn, coalesce(staged.status, stored.status, 'active')`;
}

const buildUnchangedCondition = (newValues) => `EXISTS (
  SELECT 1 FROM customers AS stored
  WHERE ${IS_SAME_CUSTOMER} AND (email, national_id_key, name, msisdn, status) IS (${newValues}))`;

// OR FAIL spares SQLite a statement journal; an error rolls back the whole transaction anyway.
const listWriteStatements = (columnNames) => [
  ...(columnNames.includes("msisdn") ? [DELETE_PREVIOUS_USAGE] : []),
  buildReleaseStatement("msisdn", "msisdn"),
  buildReleaseStatement("national_id_key", "national_id_key"),
  buildReleaseStatement("national_id_key", "customer_id_key"),
  `UPDATE OR FAIL customers AS stored
   SET (email, national_id_key, name, msisdn, status) = (${buildNewValues(columnNames)})
   FROM staged WHERE ${IS_IN_SLICE} AND ${IS_SAME_CUSTOMER}`,
  `INSERT OR FAIL INTO customers
     (customer_ref, customer_ref_key, email, national_id_key, name, msisdn, status)
   SELECT customer_id, customer_id_key, ${buildNewValues(columnNames)}
   FROM ${JOINED_ROWS} WHERE ${IS_IN_SLICE} AND stored.id IS NULL`,
];

/**
 * Adds or updates the customers of a CSV file. Customers and columns that it omits are kept.
 * @param {import("better-sqlite3").Database} database
 * @param {string} filePath
 * @param {import("./staging.js").ImportOptions} [options]
 */
export function importCustomers(database, filePath, { dryRun, onProgress } = {}) {
  const source = { filePath, columns: COLUMNS, uniqueKeys: UNIQUE_KEYS, onProgress };
  return withStagedFile(database, source, async ({ columnNames, rowCount }) => {
    assertNoErrors(database, listConflictQueries(columnNames));

    const isUnchanged = buildUnchangedCondition(buildNewValues(columnNames));
    const unchangedCount = discardStagedRows(database, isUnchanged);
    const addedCount = countRows(database, `${JOINED_ROWS} WHERE stored.id IS NULL`);
    const changedCount = rowCount - addedCount - unchangedCount;
    const warnings = listWarnings(
      database,
      REASSIGNS_MSISDN,
      "Rows that take an msisdn from another customer",
    );

    if (!dryRun) {
      await commitInBatches(database, listWriteStatements(columnNames), {
        orderBy: WRITE_ORDER,
        onProgress,
      });
    }
    return { addedCount, changedCount, removedCount: 0, unchangedCount, warnings };
  });
}

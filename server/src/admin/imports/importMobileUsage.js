import { parseMsisdn } from "../fields/identifiers.js";
import { createMonthParser } from "../fields/month.js";
import { parseInteger } from "../fields/numbers.js";
import { commitInBatches, IS_IN_SLICE } from "./commitInBatches.js";
import { discardStagedRows, listWarnings, withStagedFile } from "./staging.js";

const createColumns = () => [
  { name: "msisdn", parse: parseMsisdn },
  { name: "month", parse: createMonthParser() },
  { name: "used_bytes", parse: parseInteger },
  { name: "allowance_bytes", parse: parseInteger, isOptional: true },
];

// Usage stored for an unassigned number would be shown to the number's next holder.
const HAS_NO_CUSTOMER = "NOT EXISTS (SELECT 1 FROM customers WHERE msisdn = staged.msisdn)";

const JOINED_ROWS = "staged LEFT JOIN mobile_usage AS stored USING (msisdn, month)";

const buildCountQuery = (allowance) => `
  SELECT
    count(*) AS rowCount,
    count(*) FILTER (WHERE stored.used_bytes IS NULL) AS addedCount,
    count(*) FILTER (
      WHERE (stored.used_bytes, stored.allowance_bytes) IS (staged.used_bytes, ${allowance})
    ) AS unchangedCount
  FROM ${JOINED_ROWS}`;

// Unchanged rows are written too: measured_at tells the customer how recent the figure is.
const buildWriteStatement = (allowance) => `
  INSERT INTO mobile_usage (msisdn, month, used_bytes, allowance_bytes, measured_at)
  SELECT msisdn, month, staged.used_bytes, ${allowance}, :now FROM ${JOINED_ROWS}
  WHERE ${IS_IN_SLICE}
  ON CONFLICT DO UPDATE SET
    used_bytes = excluded.used_bytes,
    allowance_bytes = excluded.allowance_bytes,
    measured_at = excluded.measured_at`;

/**
 * Adds or updates the monthly mobile usage of customers' numbers from a CSV file.
 * @param {import("better-sqlite3").Database} database
 * @param {string} filePath
 * @param {import("./staging.js").ImportOptions} [options]
 */
export function importMobileUsage(database, filePath, { dryRun, onProgress } = {}) {
  const source = {
    filePath,
    columns: createColumns(),
    uniqueKeys: [["msisdn", "month"]],
    onProgress,
  };
  return withStagedFile(database, source, async ({ columnNames }) => {
    const warnings = listWarnings(
      database,
      HAS_NO_CUSTOMER,
      "Rows skipped because no customer has their msisdn",
    );
    if (warnings.length > 0) discardStagedRows(database, HAS_NO_CUSTOMER);

    const allowance = columnNames.includes("allowance_bytes")
      ? "staged.allowance_bytes"
      : "stored.allowance_bytes";
    const { rowCount, addedCount, unchangedCount } = database
      .prepare(buildCountQuery(allowance))
      .get();
    const changedCount = rowCount - addedCount - unchangedCount;

    if (!dryRun) {
      await commitInBatches(database, [buildWriteStatement(allowance)], {
        orderBy: "msisdn",
        onProgress,
      });
    }
    return { addedCount, changedCount, removedCount: 0, unchangedCount, warnings };
  });
}

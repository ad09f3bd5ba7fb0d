import { parseIdentifier } from "../fields/identifiers.js";
import { parseCoordinate } from "../fields/numbers.js";
import { parseChoice, parseText } from "../fields/text.js";
import { commitInBatches, IS_IN_SLICE } from "./commitInBatches.js";
import { assertNoErrors, countRows, discardStagedRows, withStagedFile } from "./staging.js";

const COLUMNS = [
  { name: "id", parse: parseIdentifier },
  { name: "name", parse: (text) => parseText(text, 200) },
  { name: "lat", aliases: ["latitude"], parse: (text) => parseCoordinate(text, 90) },
  { name: "lng", aliases: ["lon", "longitude"], parse: (text) => parseCoordinate(text, 180) },
  { name: "address", parse: (text) => parseText(text, 300) },
  { name: "likelihood", parse: (text) => parseChoice(text, ["high", "medium"]) },
];

const SELECT_UNKNOWN_POSITIONS = `
  SELECT line, 'lat and lng' AS column, '0, 0 is a placeholder for an unknown position' AS cause
  FROM staged WHERE lat = 0 AND lng = 0`;

const CURRENT_ROWS = "access_points WHERE NOT is_deleted";
const REMOVED_ROWS = `${CURRENT_ROWS} AND NOT EXISTS (SELECT 1 FROM staged WHERE id = access_points.id)`;

const IS_UNCHANGED = `EXISTS (
  SELECT 1 FROM ${CURRENT_ROWS}
  AND (id, name, lat, lng, address_text, likelihood) =
    (staged.id, staged.name, staged.lat, staged.lng, staged.address, staged.likelihood))`;

// A staged row with only an ID is a removal.
const STAGE_REMOVALS = `INSERT INTO staged (id) SELECT id FROM ${REMOVED_ROWS}`;

// REPLACE gives the row the change feed's next revision.
const REPLACE_ROWS = `
  REPLACE INTO access_points (id, name, lat, lng, address_text, likelihood, is_deleted, updated_at)`;

const WRITE_CHANGES = `${REPLACE_ROWS}
  SELECT id, name, lat, lng, address, likelihood, 0, :now FROM staged
  WHERE ${IS_IN_SLICE} AND name IS NOT NULL`;

const WRITE_TOMBSTONES = `${REPLACE_ROWS}
  SELECT id, name, lat, lng, address_text, likelihood, 1, :now FROM access_points
  WHERE id IN (SELECT id FROM staged WHERE ${IS_IN_SLICE} AND name IS NULL)`;

/**
 * Replaces the access point list with that of a CSV file. Only differences are written, so phones
 * download only those.
 * @param {import("better-sqlite3").Database} database
 * @param {string} filePath
 * @param {import("./staging.js").ImportOptions & { force?: boolean }} [options] `force` allows
 *   removing more than half of the list.
 */
export function importAccessPoints(database, filePath, { dryRun, force, onProgress } = {}) {
  const source = { filePath, columns: COLUMNS, uniqueKeys: [["id"]], onProgress };
  return withStagedFile(database, source, async ({ rowCount }) => {
    assertNoErrors(database, [SELECT_UNKNOWN_POSITIONS]);

    const currentCount = countRows(database, CURRENT_ROWS);
    const removedCount = database.prepare(STAGE_REMOVALS).run().changes;
    if (removedCount > currentCount / 2 && !force) {
      throw new Error(
        `The file would remove ${removedCount} of ${currentCount} access points; nothing was ` +
          "changed. If the file is complete, repeat the command with --force.",
      );
    }
    const unchangedCount = discardStagedRows(database, IS_UNCHANGED);
    const changedCount = currentCount - removedCount - unchangedCount;
    const addedCount = rowCount - changedCount - unchangedCount;

    if (!dryRun) await commitInBatches(database, [WRITE_CHANGES, WRITE_TOMBSTONES], { onProgress });
    return { addedCount, changedCount, removedCount, unchangedCount, warnings: [] };
  });
}

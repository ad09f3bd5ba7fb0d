import Papa from "papaparse";
import { hasSpaceBeforeQuote } from "./parseRow.js";
import { InvalidFileError } from "./validationErrors.js";

// papaparse recognises a quote only directly after a delimiter, hence the forms with a space.
const DELIMITERS = [",", ";", "\t", ", ", "; "];
const SAMPLE_ROW_COUNT = 50;

/**
 * @typedef {object} Header
 * @property {string} delimiter
 * @property {number} recordIndex Zero-based; earlier records are titles.
 * @property {string[]} fields
 * @property {(import("./readCsv.js").Column & { fieldIndex: number })[]} columns Those present.
 */

const normalizeName = (name) => name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");

function matchColumns(fields, columns) {
  return fields
    .map(normalizeName)
    .flatMap((fieldName, fieldIndex) =>
      columns
        .filter(({ name, aliases = [] }) =>
          [name, ...aliases].map(normalizeName).includes(fieldName),
        )
        .map((column) => ({ ...column, fieldIndex })),
    );
}

function listCandidates(sample, delimiter, columns) {
  const records = Papa.parse(sample, { delimiter, newline: "\n", preview: SAMPLE_ROW_COUNT }).data;
  const wellFormedRecords = records.filter((fields) => !fields.some(hasSpaceBeforeQuote));
  return records.map((fields, recordIndex) => ({
    delimiter,
    recordIndex,
    fields,
    columns: matchColumns(fields, columns),
    consistentRecordCount: wellFormedRecords.filter((other) => other.length === fields.length)
      .length,
  }));
}

function describeHeaderError(foundNames, requiredNames) {
  const missingNames = requiredNames.filter((name) => !foundNames.includes(name));
  const repeatedName = foundNames.find((name, index) => foundNames.indexOf(name) !== index);
  if (foundNames.length === 0) {
    return (
      `no header in the first ${SAMPLE_ROW_COUNT} rows; expected the columns ` +
      `${requiredNames.join(", ")}, separated by commas, semicolons or tabs`
    );
  }
  if (missingNames.length > 0) return `the header has no column ${missingNames.join(", ")}`;
  if (repeatedName) return `the header has more than one column ${repeatedName}`;
  return null;
}

/**
 * Finds the row and delimiter that name the most columns. Counting fields alone, as papaparse's
 * detection does, is misled by title rows and decimal commas.
 * @param {string} sample The start of the file; not empty.
 * @param {import("./readCsv.js").Column[]} columns
 * @returns {Header}
 */
export function findHeader(sample, columns) {
  const [header] = DELIMITERS.flatMap((delimiter) =>
    listCandidates(sample, delimiter, columns),
  ).sort(
    (first, second) =>
      second.columns.length - first.columns.length ||
      second.consistentRecordCount - first.consistentRecordCount,
  );
  const cause = describeHeaderError(
    header.columns.map(({ name }) => name),
    columns.filter(({ isOptional }) => !isOptional).map(({ name }) => name),
  );
  if (cause) throw new InvalidFileError([{ line: header.recordIndex + 1, cause }]);
  return header;
}

/** An unknown column beside an absent optional one may be its misspelling. */
export function listHeaderWarnings(header, columns) {
  const foundNames = header.columns.map(({ name }) => name);
  const absentNames = columns.map(({ name }) => name).filter((name) => !foundNames.includes(name));
  const unknownNames = header.fields
    .filter((field) => field.trim() !== "" && matchColumns([field], columns).length === 0)
    .map((field) => JSON.stringify(field.trim()));
  if (absentNames.length === 0 || unknownNames.length === 0) return [];
  return [
    `Columns ignored: ${unknownNames.join(", ")}. Columns not found: ${absentNames.join(", ")}.`,
  ];
}

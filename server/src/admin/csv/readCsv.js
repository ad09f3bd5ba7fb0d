import { findHeader, listHeaderWarnings } from "./header.js";
import { parseRow } from "./parseRow.js";
import { readRecords } from "./readRecords.js";
import { readFirstChunk } from "./readText.js";
import { createErrorCollector, InvalidFileError } from "./validationErrors.js";

/**
 * @typedef {object} Column
 * @property {string} name
 * @property {(text: string) => string | number} parse Throws FieldError; never receives "".
 * @property {string[]} [aliases] Other accepted header names.
 * @property {boolean} [isOptional] The column may be absent, and an empty field is null.
 * @property {boolean} [isSensitive] Error messages omit the value.
 * @property {boolean} [keepsWhitespace] A quoted value is not trimmed.
 */

const isBlankRecord = ({ fields }) => fields.every((field) => field.trim() === "");

/**
 * Streams the valid rows of a CSV file to `onRow`, and rejects with InvalidFileError if any other
 * row exists. A row has a property for each column that the file contains.
 * @param {string} filePath
 * @param {object} options
 * @param {Column[]} options.columns
 * @param {(row: object, line: number) => void} options.onRow
 * @param {(fraction: number) => void} [options.onProgress]
 * @returns {Promise<{ columnNames: string[], rowCount: number, warnings: string[] }>}
 */
export async function readCsv(filePath, { columns, onRow, onProgress }) {
  const sample = await readFirstChunk(filePath);
  if (sample.trim() === "") throw new InvalidFileError([{ line: 1, cause: "the file is empty" }]);
  const header = findHeader(sample, columns);
  const errors = createErrorCollector();
  let recordIndex = -1;
  let rowCount = 0;

  function onRecord(record) {
    recordIndex += 1;
    if (recordIndex <= header.recordIndex || isBlankRecord(record)) return;
    const row = parseRow(record, header, errors);
    if (row) onRow(row, record.line);
    rowCount += 1;
  }

  await readRecords(filePath, { delimiter: header.delimiter, onRecord, onProgress });
  errors.throwIfAny();
  return {
    columnNames: header.columns.map(({ name }) => name),
    rowCount,
    warnings: listHeaderWarnings(header, columns),
  };
}

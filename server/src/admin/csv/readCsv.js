import { FieldError } from "../fields/FieldError.js";
import { findHeader } from "./header.js";
import { readRecords } from "./readRecords.js";
import { readFirstChunk } from "./readText.js";
import { createErrorCollector, InvalidFileError } from "./validationErrors.js";

const MAX_PRINTED_LENGTH = 40;

/**
 * @typedef {object} Column
 * @property {string} name
 * @property {(text: string) => string | number} parse Throws FieldError; never receives "".
 * @property {string[]} [aliases] Other accepted header names.
 * @property {boolean} [isOptional] The column may be absent, and an empty field is null.
 * @property {boolean} [isSensitive] Error messages omit the value.
 * @property {boolean} [keepsWhitespace] The value is not trimmed.
 */

const isBlankRecord = (fields) => fields.every((field) => field.trim() === "");

function parseField(field, column) {
  const text = column.keepsWhitespace ? field : field.trim();
  if (field[0] === " " && field.trimStart()[0] === '"') {
    throw new FieldError("has a space before its opening quote; remove the space");
  }
  if (text !== "") return column.parse(text);
  if (column.isOptional) return null;
  throw new FieldError("is required");
}

function describeValue(field, column) {
  const text = field.trim();
  if (column.isSensitive || text === "") return "the value";
  return JSON.stringify(
    text.length > MAX_PRINTED_LENGTH ? `${text.slice(0, MAX_PRINTED_LENGTH)}…` : text,
  );
}

/** Returns the row, or null after adding its errors to `errors`. */
function parseRow(fields, line, header, errors) {
  if (fields.length !== header.fieldCount) {
    const expected = `${header.fieldCount} fields separated by ${JSON.stringify(header.delimiter)}`;
    const hint =
      fields.length > header.fieldCount ? "; quote values that contain the separator" : "";
    errors.add({ line, cause: `expected ${expected}, found ${fields.length}${hint}` });
    return null;
  }
  const row = {};
  let isValid = true;
  for (const column of header.columns) {
    const field = fields[column.fieldIndex];
    try {
      row[column.name] = parseField(field, column);
    } catch (error) {
      if (!(error instanceof FieldError)) throw error;
      errors.add({
        line,
        column: column.name,
        cause: `${describeValue(field, column)} ${error.message}`,
      });
      isValid = false;
    }
  }
  return isValid ? row : null;
}

/**
 * Streams the valid rows of a CSV file to `onRow`, and rejects with InvalidFileError if any other
 * row exists. A row has a property for each column that the file contains.
 * @param {string} filePath
 * @param {object} options
 * @param {Column[]} options.columns
 * @param {(row: object, line: number) => void} options.onRow
 * @param {(fraction: number) => void} [options.onProgress]
 * @returns {Promise<{ columnNames: string[], rowCount: number }>}
 */
export async function readCsv(filePath, { columns, onRow, onProgress }) {
  const sample = await readFirstChunk(filePath);
  if (sample.trim() === "") throw new InvalidFileError([{ line: 1, cause: "the file is empty" }]);
  const header = findHeader(sample, columns);
  const errors = createErrorCollector();
  let recordIndex = -1;
  let rowCount = 0;

  function onRecord(fields, line) {
    recordIndex += 1;
    if (recordIndex <= header.recordIndex || isBlankRecord(fields)) return;
    const row = parseRow(fields, line, header, errors);
    if (row) onRow(row, line);
    rowCount += 1;
  }

  await readRecords(filePath, { delimiter: header.delimiter, onRecord, onProgress });
  errors.throwIfAny();
  return { columnNames: header.columns.map(({ name }) => name), rowCount };
}

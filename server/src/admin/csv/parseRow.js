import { FieldError } from "../fields/FieldError.js";

const MAX_PRINTED_LENGTH = 40;

export const hasSpaceBeforeQuote = (field) => field[0] === " " && field.trimStart()[0] === '"';

// papaparse does not report which fields were quoted.
const isQuoted = (field, sourceText) => sourceText.includes(`"${field.replaceAll('"', '""')}"`);

/** In an unquoted field, these characters could belong to the value or come from the export. */
function getVerbatimText(field, headerField, sourceText) {
  const text = field.normalize("NFC").replaceAll("\u00a0", " ").trim();
  if (field === text || isQuoted(field, sourceText)) return field;
  if (headerField.startsWith(" ") && field === ` ${text}`) return text;
  throw new FieldError(
    "begins or ends with a space, or has a no-break space or a decomposed accent; " +
      "correct it, or quote it to import it exactly",
  );
}

function parseField({ fields, sourceText }, column, header) {
  const field = fields[column.fieldIndex];
  if (hasSpaceBeforeQuote(field) && !isQuoted(field, sourceText)) {
    throw new FieldError("has a space before its opening quote; remove the space");
  }
  const text = column.keepsWhitespace
    ? getVerbatimText(field, header.fields[column.fieldIndex], sourceText)
    : field.trim();
  if (text !== "") return column.parse(text);
  if (column.isOptional) return null;
  throw new FieldError("is required");
}

function describeValue({ fields }, column) {
  const text = fields[column.fieldIndex].trim();
  if (column.isSensitive || text === "") return "the value";
  return JSON.stringify(
    text.length > MAX_PRINTED_LENGTH ? `${text.slice(0, MAX_PRINTED_LENGTH)}…` : text,
  );
}

function describeFieldCount({ fields }, header) {
  const expected = `${header.fields.length} fields separated by ${JSON.stringify(header.delimiter)}`;
  const remedy =
    fields.length > header.fields.length
      ? "quote values that contain the separator"
      : "complete or remove the row";
  return `expected ${expected}, found ${fields.length}; ${remedy}`;
}

/**
 * Returns the record's values by column name, or null after adding its errors to `errors`.
 * @param {import("./readRecords.js").CsvRecord} record
 * @param {import("./header.js").Header} header
 */
export function parseRow(record, header, errors) {
  const { fields, line } = record;
  if (fields.length !== header.fields.length) {
    errors.add({ line, cause: describeFieldCount(record, header) });
    return null;
  }
  const row = {};
  let isValid = true;
  for (const column of header.columns) {
    try {
      row[column.name] = parseField(record, column, header);
    } catch (error) {
      if (!(error instanceof FieldError)) throw error;
      const cause = `${describeValue(record, column)} ${error.message}`;
      errors.add({ line, column: column.name, cause });
      isValid = false;
    }
  }
  return isValid ? row : null;
}

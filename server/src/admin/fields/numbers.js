import { FieldError } from "./FieldError.js";

// "12E4" is excluded: it is a plausible ID, and spreadsheets write a sign or a fraction.
const SCIENTIFIC_NOTATION = /^\+?\d(?:[.,]\d+e[+-]?|e[+-])\d{1,3}$/i;
const PLAIN_INTEGER = /^(\d+)(?:[.,]0+)?$/;
const GROUPED_INTEGER = /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,]0+)?$/;
const AMBIGUOUS_INTEGER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL = /^[+-]?(?=\.?\d)\d*(?:\.(\d+))?(?:e([+-]?\d+))?$/i;
// Four decimal places of a degree are about 11 m.
const MIN_COORDINATE_DECIMALS = 4;

export function assertNotScientificNotation(text) {
  if (SCIENTIFIC_NOTATION.test(text)) {
    throw new FieldError(
      "is in scientific notation, in which a spreadsheet drops digits; export the column as text",
    );
  }
}

/** Parses a non-negative integer, with or without thousands separators. */
export function parseInteger(text) {
  assertNotScientificNotation(text);
  if (AMBIGUOUS_INTEGER.test(text)) {
    throw new FieldError(
      "is ambiguous: the separator may mark thousands or decimals; use digits only",
    );
  }
  const match = PLAIN_INTEGER.exec(text) ?? GROUPED_INTEGER.exec(text);
  if (!match) throw new FieldError("is not a non-negative integer");
  const value = Number(match[1].replace(/\D/g, ""));
  if (!Number.isSafeInteger(value)) throw new FieldError(`exceeds ${Number.MAX_SAFE_INTEGER}`);
  return value;
}

/** Parses decimal degrees from -`maxDegrees` to `maxDegrees`, with a decimal point or comma. */
export function parseCoordinate(text, maxDegrees) {
  const match = DECIMAL.exec(text.replace(",", ".").replace("\u2212", "-"));
  if (!match) throw new FieldError("is not a number of decimal degrees, such as 57.7089");
  const [decimalText, fraction = "", exponent] = match;
  if (exponent !== undefined && fraction.length - Number(exponent) < MIN_COORDINATE_DECIMALS) {
    throw new FieldError("is rounded by scientific notation; export the column as decimal degrees");
  }
  const degrees = Number(decimalText);
  if (Math.abs(degrees) > maxDegrees) {
    throw new FieldError(`is outside the range -${maxDegrees} to ${maxDegrees}`);
  }
  return degrees;
}

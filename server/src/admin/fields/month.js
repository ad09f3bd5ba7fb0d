import { DateTime } from "luxon";
import { FieldError } from "./FieldError.js";

// Separators are spaces by the time that these formats apply.
const MONTH_FORMATS = [
  "yyyy M",
  "M yyyy",
  "yyyyMM",
  "MMM yyyy",
  "MMMM yyyy",
  "yyyy MMM",
  "yyyy MMMM",
];
const DATE_FORMATS = ["yyyy M d", "yyyyMMdd", "d M yyyy", "M d yyyy"];
const NAMED_DATE_FORMATS = ["d MMM yyyy", "d MMMM yyyy", "MMM d yyyy", "MMMM d yyyy"];
const FORMATS = [...MONTH_FORMATS, ...DATE_FORMATS, ...NAMED_DATE_FORMATS];
// Any other time of day could belong to the adjacent month in the operator's time zone.
const MIDNIGHT_SUFFIX = /[T ]0?0:00(?::00(?:\.0+)?)?Z?$/;
// A spreadsheet shortens 2026.10 to 2026.1.
const TRUNCATED_OCTOBER = /^\d{4}[.,]1$/;

function listInterpretations(text) {
  const words = text.replace(MIDNIGHT_SUFFIX, "").replace(/[\s/.,-]+/g, " ");
  const months = FORMATS.map((format) =>
    DateTime.fromFormat(words, format, { locale: "en-US", zone: "utc" }),
  )
    .filter((date) => date.isValid && date.year >= 2000 && date.year < 2100)
    .map((date) => date.toFormat("yyyy-MM"));
  if (TRUNCATED_OCTOBER.test(text)) months.push(`${text.slice(0, 4)}-10`);
  return [...new Set(months)].sort();
}

/** Returns "YYYY-MM" for a month or date spelling that can mean only one month. */
export function parseMonth(text) {
  const months = listInterpretations(text);
  if (months.length === 0) {
    throw new FieldError("is not a month with a four-digit year; write it as YYYY-MM");
  }
  if (months.length > 1) {
    throw new FieldError(`is ambiguous: ${months.join(" or ")}; write it as YYYY-MM`);
  }
  return months[0];
}

/** Returns `parseMonth` with a cache: a file repeats a few spellings, and each parse is slow. */
export function createMonthParser() {
  const monthsByText = new Map();
  return (text) => {
    if (!monthsByText.has(text)) monthsByText.set(text, parseMonth(text));
    return monthsByText.get(text);
  };
}

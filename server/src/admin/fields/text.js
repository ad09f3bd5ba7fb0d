import { FieldError } from "./FieldError.js";

const CONTROL_CHARACTER = /(?![\t\n])\p{Cc}/u;
const EXPORT_PLACEHOLDER = /^(?:#N\/A|#NAME\?|#(?:REF|VALUE|NUM|NULL|DIV\/0)!|NULL|NaN|\\N)$/;

function validateText(text, maxLength) {
  if (text.length > maxLength) throw new FieldError(`is longer than ${maxLength} characters`);
  if (CONTROL_CHARACTER.test(text)) throw new FieldError("contains a control character");
  if (EXPORT_PLACEHOLDER.test(text)) {
    throw new FieldError("is an export's placeholder; supply the value or leave the field empty");
  }
  return text;
}

/** Returns single-line text: each run of whitespace becomes one space. */
export function parseText(text, maxLength) {
  return validateText(text.normalize("NFC").replace(/\s{2,}|[^\S ]/g, " "), maxLength);
}

/** Returns text with its line breaks; each other run of whitespace becomes one space. */
export function parseMultilineText(text, maxLength) {
  return validateText(text.normalize("NFC").replace(/[^\S\n]+/g, " "), maxLength);
}

/** Returns the lower-case member of `choices` that equals `text` in any case. */
export function parseChoice(text, choices) {
  const choice = text.toLowerCase();
  if (!choices.includes(choice)) throw new FieldError(`is not one of: ${choices.join(", ")}`);
  return choice;
}

import { isValidEmail } from "../../inputRules/email.js";
import { MAX_PASSWORD_BYTES } from "../../inputRules/password.js";
import { normalizeUsername } from "../../lib/identifiers.js";
import { FieldError } from "./FieldError.js";
import { assertNotScientificNotation } from "./numbers.js";
import { parseText } from "./text.js";

const MAX_IDENTIFIER_LENGTH = 64;
const INTEGER_WITH_DECIMALS = /^\+?\d+[.,]00?$/;
const CUSTOMER_REF = /^[\p{L}\p{N}][\p{L}\p{N}\p{Pd} ._/+]*$/u;
const INTERNATIONAL_NUMBER = /^(?:\+|00)?([1-9]\d{7,14})$/;

// Lookup keys ignore dots, so "12345.0" would otherwise identify customer 123450.
function assertNotFormattedAsNumber(text) {
  assertNotScientificNotation(text);
  if (INTEGER_WITH_DECIMALS.test(text)) {
    throw new FieldError("was formatted as a decimal number; export the column as text");
  }
}

/** Parses the ID of an access point or FAQ item. It stays text, so leading zeros survive. */
export function parseIdentifier(text) {
  assertNotFormattedAsNumber(text);
  return parseText(text, MAX_IDENTIFIER_LENGTH);
}

export function parseCustomerId(text) {
  const customerId = parseIdentifier(text.normalize("NFKC"));
  if (!CUSTOMER_REF.test(customerId)) {
    throw new FieldError(
      "must start with a letter or digit and contain only these, spaces and . - _ / +",
    );
  }
  return customerId;
}

export function parseNationalId(text) {
  const nationalId = parseCustomerId(text);
  if (!/\d/.test(nationalId)) {
    throw new FieldError("has no digit; leave the field empty if the ID is unknown");
  }
  return nationalId;
}

/** Returns the digits of an international phone number, without "+" or "00". */
export function parseMsisdn(text) {
  assertNotFormattedAsNumber(text);
  const match = INTERNATIONAL_NUMBER.exec(text.replace(/(?<=\d\s?)\(0\)|[\s().\p{Pd}]/gu, ""));
  if (!match) {
    throw new FieldError("is not a phone number with a country code, such as +46 70 174 06 05");
  }
  return match[1];
}

export function parseEmail(text) {
  if (!isValidEmail(text)) throw new FieldError("is not a single email address");
  return text;
}

export function parseUsername(text) {
  return normalizeUsername(parseIdentifier(text));
}

/** An existing password need not satisfy the rules for new ones, but RADIUS must carry it. */
export function parsePassword(text) {
  assertNotScientificNotation(text);
  if (text.trim() === "") throw new FieldError("is required");
  if (/\p{Cc}/u.test(text)) throw new FieldError("contains a control character");
  if (Buffer.byteLength(text) > MAX_PASSWORD_BYTES) {
    throw new FieldError(`is longer than ${MAX_PASSWORD_BYTES} bytes`);
  }
  return text;
}

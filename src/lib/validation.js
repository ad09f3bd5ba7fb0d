// These rules repeat the limits of server/openapi.yaml; tests/contract checks that the two agree.

/**
 * @typedef {(value: any, formValues: object) => string | undefined} Validator Returns the key of
 *   a message in i18n/en/validation.json, or undefined if `value` is valid.
 */

const MAX_IDENTIFIER_LENGTH = 64;
export const MAX_MESSAGE_LENGTH = 2000;
const MIN_MESSAGE_LENGTH = 10;
const MAX_EMAIL_LENGTH = 254;

const DOMAIN_LABEL = "[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?";
const EMAIL_PATTERN = new RegExp(
  `^[\\w.!#$%&'*+/=?^\`{|}~-]+@${DOMAIN_LABEL}(?:\\.${DOMAIN_LABEL})+$`,
  "i",
);

export function countCodePoints(text) {
  return [...text].length;
}

/** @type {Validator} */
export function validateRequired(value) {
  return value === "" ? "required" : undefined;
}

/** @type {Validator} Validates a username or a customer reference. */
export function validateIdentifier(value) {
  if (countCodePoints(value.trim()) > MAX_IDENTIFIER_LENGTH) return "identifierTooLong";
  return validateRequired(value.trim());
}

/** @type {Validator} */
export function validateEmail(value) {
  const email = value.trim();
  if (email === "") return "required";
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email) ? undefined : "email";
}

/** @type {Validator} */
export function validateConsent(isGiven) {
  return isGiven ? undefined : "consent";
}

/** @type {Validator} */
export function validateMessageBody(value) {
  const length = countCodePoints(value.trim());
  if (length < MIN_MESSAGE_LENGTH) return "messageTooShort";
  return length > MAX_MESSAGE_LENGTH ? "messageTooLong" : undefined;
}

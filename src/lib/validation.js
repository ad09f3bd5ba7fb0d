import { isValidEmail } from "../../server/src/inputRules/email";
import { findPasswordViolation } from "../../server/src/inputRules/password";

export { evaluatePasswordRules } from "../../server/src/inputRules/password";

/**
 * @typedef {(value: any, formValues: object) => string | undefined} Validator Returns the key of
 *   a message in i18n/en/validation.json, or undefined if `value` is valid.
 */

// The limits of server/openapi.yaml.
const MAX_IDENTIFIER_LENGTH = 64;
export const MAX_MESSAGE_LENGTH = 2000;
const MIN_MESSAGE_LENGTH = 10;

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
  return isValidEmail(email) ? undefined : "email";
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

/** @type {Validator} */
export function validateNewPassword(newPassword, { currentPassword }) {
  if (newPassword === "") return "required";
  const violation = findPasswordViolation(newPassword, currentPassword);
  return violation ? `newPassword.${violation.ruleName}` : undefined;
}

/** @type {Validator} */
export function validatePasswordConfirmation(confirmation, { newPassword }) {
  return confirmation === newPassword ? validateRequired(confirmation) : "passwordMismatch";
}

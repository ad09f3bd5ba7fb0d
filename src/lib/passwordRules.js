import { countCodePoints, validateRequired } from "./validation";

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 64;
/** The longest password that a RADIUS request can carry. */
const MAX_PASSWORD_BYTE_COUNT = 240;

/**
 * @param {{ newPassword: string, currentPassword: string }} passwords
 * @returns {{ passwordLength: boolean, passwordCharacters: boolean, passwordIsNew: boolean }}
 *   Whether each rule is met.
 */
export function evaluatePasswordRules({ newPassword, currentPassword }) {
  const length = countCodePoints(newPassword);

  return {
    passwordLength: length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH,
    passwordCharacters: /\p{L}/u.test(newPassword) && /\p{Nd}/u.test(newPassword),
    passwordIsNew: newPassword !== "" && newPassword !== currentPassword,
  };
}

/** @type {import("./validation").Validator} */
export function validateNewPassword(newPassword, { currentPassword }) {
  if (newPassword === "") return "required";

  const results = evaluatePasswordRules({ newPassword, currentPassword });
  const unmetRule = Object.keys(results).find((rule) => !results[rule]);
  if (unmetRule) return unmetRule;

  const byteCount = new TextEncoder().encode(newPassword).length;
  return byteCount > MAX_PASSWORD_BYTE_COUNT ? "passwordByteCount" : undefined;
}

/** @type {import("./validation").Validator} */
export function validatePasswordConfirmation(confirmation, { newPassword }) {
  return confirmation === newPassword ? validateRequired(confirmation) : "passwordMismatch";
}

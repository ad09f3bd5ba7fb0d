// The app imports this file too, so it must not use a Node.js API.

const MIN_LENGTH = 8;
const MAX_LENGTH = 64;

/** The longest password, in UTF-8 bytes, that RADIUS carries. */
export const MAX_PASSWORD_BYTES = 240;

const VIOLATIONS = {
  hasValidLength: `must have ${MIN_LENGTH} to ${MAX_LENGTH} characters`,
  fitsByteLimit: `must have at most ${MAX_PASSWORD_BYTES} UTF-8 bytes`,
  isPrintable: "must not contain control characters or invalid code points",
  hasLetterAndDigit: "must contain a letter and a digit",
  isDifferent: "must differ from currentPassword",
};

/** @returns {Record<keyof typeof VIOLATIONS, boolean>} whether `newPassword` meets each rule */
export function evaluatePasswordRules(newPassword, currentPassword) {
  const codePointCount = [...newPassword].length;

  return {
    hasValidLength: codePointCount >= MIN_LENGTH && codePointCount <= MAX_LENGTH,
    fitsByteLimit: new TextEncoder().encode(newPassword).length <= MAX_PASSWORD_BYTES,
    // An XML profile cannot represent these.
    isPrintable: !/[\p{Cc}\p{Cs}\p{Noncharacter_Code_Point}]/u.test(newPassword),
    hasLetterAndDigit: /\p{L}/u.test(newPassword) && /\p{Nd}/u.test(newPassword),
    isDifferent: newPassword !== currentPassword,
  };
}

/** @returns {{ ruleName: string, description: string } | null} the first rule that is not met */
export function findPasswordViolation(newPassword, currentPassword) {
  const results = evaluatePasswordRules(newPassword, currentPassword);
  const ruleName = Object.keys(results).find((name) => !results[name]);
  return ruleName ? { ruleName, description: VIOLATIONS[ruleName] } : null;
}

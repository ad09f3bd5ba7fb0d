const MIN_LENGTH = 8;
const MAX_LENGTH = 64;

/** The longest password, in UTF-8 bytes, that RADIUS carries. */
export const MAX_PASSWORD_BYTES = 240;

/** @returns {string | null} the first rule that `newPassword` violates */
export function findPasswordViolation(newPassword, currentPassword) {
  const codePointCount = [...newPassword].length;
  if (codePointCount < MIN_LENGTH || codePointCount > MAX_LENGTH) {
    return `must have ${MIN_LENGTH} to ${MAX_LENGTH} characters`;
  }
  if (Buffer.byteLength(newPassword) > MAX_PASSWORD_BYTES) {
    return `must have at most ${MAX_PASSWORD_BYTES} UTF-8 bytes`;
  }
  // An XML profile cannot represent these.
  if (/[\p{Cc}\p{Cs}\p{Noncharacter_Code_Point}]/u.test(newPassword)) {
    return "must not contain control characters or invalid code points";
  }
  if (!/\p{L}/u.test(newPassword)) return "must contain a letter";
  if (!/\p{Nd}/u.test(newPassword)) return "must contain a digit";
  if (newPassword === currentPassword) return "must differ from currentPassword";
  return null;
}

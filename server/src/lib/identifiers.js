const MAX_EMAIL_LENGTH = 254;

// The HTML standard's email pattern, with at least one dot in the domain.
const EMAIL_PATTERN =
  /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d](?:[a-z\d-]{0,61}[a-z\d])?(?:\.[a-z\d](?:[a-z\d-]{0,61}[a-z\d])?)+$/i;

/** Returns the stored form of a username: trimmed and lower case. */
export function normalizeUsername(username) {
  return username.trim().toLowerCase().normalize("NFC");
}

/** Returns the lookup key of a customer ID or national ID: upper case, no spaces, dots or hyphens. */
export function normalizeCustomerRef(customerRef) {
  return customerRef.replace(/[\s.\p{Pd}]/gu, "").toUpperCase();
}

/** Returns "AA:BB:CC:DD:EE:FF" for any common spelling of a MAC address, otherwise null. */
export function parseMacAddress(text) {
  const digits = text.replace(/[\s:.-]/g, "").toUpperCase();
  return /^[\dA-F]{12}$/.test(digits) ? digits.match(/../g).join(":") : null;
}

export function isValidEmail(email) {
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
}

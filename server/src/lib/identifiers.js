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

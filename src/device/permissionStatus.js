/**
 * Ignores `response.status`, which Android 13 can report as "denied" before the first prompt.
 *
 * @param {import("expo").PermissionResponse} response
 * @returns {import("./types").PermissionStatus}
 */
export function toPermissionStatus({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "requestable" : "blocked";
}

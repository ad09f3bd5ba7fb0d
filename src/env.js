/**
 * Returns the server's base URL without a trailing slash.
 *
 * @throws {Error} If `url` is missing or malformed, or is not HTTPS in a release build.
 */
export function getApiUrl(url = process.env.EXPO_PUBLIC_API_URL, isDevelopment = __DEV__) {
  if (!/^https?:\/\/[^\s/]\S*$/.test(url ?? "")) {
    throw new Error(`EXPO_PUBLIC_API_URL must be the server's URL; received "${url ?? ""}".`);
  }
  if (!isDevelopment && !url.startsWith("https://")) {
    throw new Error(`EXPO_PUBLIC_API_URL must use HTTPS in a release build; received "${url}".`);
  }
  return url.replace(/\/+$/, "");
}

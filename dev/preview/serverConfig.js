const DEFAULT_SERVER_URL = process.env.EXPO_PUBLIC_DEV_SERVER_URL ?? "http://127.0.0.1:4000";

/**
 * @param {object} [overrides]
 * @param {string | null} [overrides.serverUrl]
 * @param {string | null} [overrides.clientId] Scopes injected faults to this client.
 * @returns {import("~/device/types").Services["httpConfig"]}
 */
export function createServerConfig({ serverUrl, clientId } = {}) {
  return {
    baseURL: serverUrl ?? DEFAULT_SERVER_URL,
    headers: { "X-Dev-Client": clientId ?? "preview" },
  };
}

import { jwtDecode } from "jwt-decode";

import { SECOND_MS } from "~/lib/durations";

import { ApiError } from "./ApiError";

const EXPIRY_MARGIN_MS = 30 * SECOND_MS;

function isTokenUsable(token) {
  try {
    return jwtDecode(token).exp * SECOND_MS > Date.now() + EXPIRY_MARGIN_MS;
  } catch {
    return false;
  }
}

/**
 * Adds the bearer token to requests, and renews it at most once per request.
 *
 * @param {import("./httpClient").SendRequest} sendRequest
 * @param {ReturnType<import("~/stores/session").createSessionStore>} sessionStore
 * @returns {import("./httpClient").SendRequest}
 */
export function createAuthenticatedClient(sendRequest, sessionStore) {
  const pendingRefreshes = new Map();

  /** Throws once the user has signed out of the session that `refreshToken` belongs to. */
  function requireSession(refreshToken) {
    const { session } = sessionStore.getState();
    if (!session || session.refreshToken !== refreshToken) {
      throw new ApiError("The session of this request has ended", { code: "session_ended" });
    }
    return session;
  }

  async function refreshSession(refreshToken) {
    const request = { method: "post", url: "/auth/refresh", data: { refreshToken } };
    const tokens = await sendRequest(request).catch((error) => {
      requireSession(refreshToken);
      if (error.status === 401) sessionStore.getState().expireSession();
      throw error;
    });
    requireSession(refreshToken);
    sessionStore.getState().updateTokens(tokens);
  }

  /** Concurrent callers share one refresh, and a late caller reuses its result. */
  async function renewToken({ token, refreshToken }) {
    if (requireSession(refreshToken).token !== token) return;

    if (!pendingRefreshes.has(refreshToken)) {
      pendingRefreshes.set(
        refreshToken,
        refreshSession(refreshToken).finally(() => pendingRefreshes.delete(refreshToken)),
      );
    }
    await pendingRefreshes.get(refreshToken);
  }

  async function sendWithToken(config, refreshToken) {
    const headers = { Authorization: `Bearer ${requireSession(refreshToken).token}` };
    const responseBody = await sendRequest({ ...config, headers });
    requireSession(refreshToken);
    return responseBody;
  }

  return async function sendAuthenticatedRequest(config) {
    const session = requireSession(sessionStore.getState().session?.refreshToken);

    if (isTokenUsable(session.token)) {
      try {
        return await sendWithToken(config, session.refreshToken);
      } catch (error) {
        if (error.status !== 401) throw error;
      }
    }

    await renewToken(session);
    return sendWithToken(config, session.refreshToken);
  };
}

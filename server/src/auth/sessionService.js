import { HttpError } from "../http/HttpError.js";
import { DAY_MS, formatTimestamp } from "../lib/time.js";
import { generateToken, hashToken } from "../lib/tokens.js";
import { createAccessTokens } from "./accessTokens.js";
import { createSessionRepository } from "./sessionRepository.js";

const SESSION_LIFETIME_MS = 90 * DAY_MS;

export function createSessionService({ database, commit, clock, config }) {
  const sessions = createSessionRepository(database);
  const accessTokens = createAccessTokens({ config, clock });

  function findByRefreshToken(refreshToken) {
    const session = sessions.findActiveByRefreshTokenHash(hashToken(refreshToken), clock.now());
    if (!session) {
      throw new HttpError(401, "unauthenticated", "refreshToken is expired or revoked.");
    }
    return session;
  }

  function issueTokens(session, refreshToken) {
    const { token, expiresAt } = accessTokens.issueToken(session.id);
    return {
      token,
      expiresAt: formatTimestamp(expiresAt),
      hasOperatorSim: session.msisdn !== null,
      refreshToken,
      username: session.username,
    };
  }

  return {
    /** Call this within `commit`. */
    startSession(accountId) {
      const refreshToken = generateToken();
      sessions.insertSession({
        id: generateToken(12),
        accountId,
        refreshTokenHash: hashToken(refreshToken),
        expiresAt: clock.now() + SESSION_LIFETIME_MS,
      });
      return issueTokens(findByRefreshToken(refreshToken), refreshToken);
    },

    // The refresh token does not rotate, so a response lost on a mobile link signs nobody out.
    async refreshSession(refreshToken) {
      const session = findByRefreshToken(refreshToken);
      await commit(() => sessions.updateExpiry(session.id, clock.now() + SESSION_LIFETIME_MS));
      return issueTokens(session, refreshToken);
    },

    async endSession(refreshToken) {
      await commit(() => sessions.deleteByRefreshTokenHash(hashToken(refreshToken)));
    },

    /** Reads the database on every call, so revocation and suspension are immediate. */
    findSession(accessToken) {
      const sessionId = accessTokens.readSessionId(accessToken);
      return sessionId ? sessions.findActiveById(sessionId, clock.now()) : undefined;
    },
  };
}

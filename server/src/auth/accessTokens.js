import { createSigner, createVerifier } from "fast-jwt";

import { SECOND_MS } from "../lib/time.js";

const LIFETIME_SECONDS = 15 * 60;

/** Signs and verifies the JWTs that name a session. */
export function createAccessTokens({ config, clock }) {
  const key = config.jwtSecret;
  const sign = createSigner({ key, algorithm: "HS256" });
  // The library would read the system time; readSessionId checks exp against the injected clock.
  const verify = createVerifier({ key, algorithms: ["HS256"], ignoreExpiration: true });

  return {
    issueToken(sessionId) {
      const iat = Math.floor(clock.now() / SECOND_MS);
      const exp = iat + LIFETIME_SECONDS;
      return { token: sign({ sid: sessionId, iat, exp }), expiresAt: exp * SECOND_MS };
    },

    /** @returns {string | null} null for an invalid or expired token */
    readSessionId(token) {
      try {
        const { sid, exp } = verify(token);
        return clock.now() < exp * SECOND_MS ? sid : null;
      } catch {
        return null;
      }
    },
  };
}

import { createHmac, randomBytes } from "node:crypto";

import { LRUCache } from "lru-cache";
import { RateLimiterMemory } from "rate-limiter-flexible";

import { createRateLimitError } from "../http/rateLimit.js";

const MAX_FAILURE_COUNT = 10;
const WINDOW_SECONDS = 10 * 60;

/** Limits password guesses per username and source, so that one source cannot lock out another. */
export function createLoginThrottle() {
  const limiter = new RateLimiterMemory({ points: MAX_FAILURE_COUNT, duration: WINDOW_SECONDS });
  const lastFailureDigests = new LRUCache({ max: 100_000 });
  const digestKey = randomBytes(32);

  // Repeating one wrong password is no new guess. Counting it would keep a device that retried an
  // old password locked out after its profile is updated.
  async function recordFailure(key, password) {
    const digest = createHmac("sha256", digestKey).update(password).digest("base64");
    if (lastFailureDigests.get(key) === digest) await limiter.reward(key);
    lastFailureDigests.set(key, digest);
  }

  return {
    /**
     * Counts the attempt before calling `verify`, so that parallel attempts gain nothing.
     * @template T
     * @param {{ username: string, source: string, password: string }} attempt
     * @param {() => Promise<T | null>} verify resolves to null for a wrong password
     * @returns {Promise<T | null>}
     */
    async runAttempt({ username, source, password }, verify) {
      const key = JSON.stringify([username, source]);
      await limiter.consume(key).catch(async ({ msBeforeNext }) => {
        await limiter.reward(key);
        throw createRateLimitError("Too many failed attempts for this username.", msBeforeNext);
      });

      const result = await verify().catch(async (error) => {
        await limiter.reward(key);
        throw error;
      });
      if (result) await limiter.delete(key);
      else await recordFailure(key, password);
      return result;
    },
  };
}

import { createAccountRepository } from "../account/repository.js";
import { HttpError } from "../http/HttpError.js";
import { MINUTE_MS, SECOND_MS } from "../lib/time.js";
import { createSessionRepository } from "./sessionRepository.js";

const MAX_ATTEMPT_COUNT = 3;
const LOCK_DURATION_MS = 5 * MINUTE_MS;

export function createWrongPasswordError() {
  return new HttpError(403, "wrong_password", "The password is incorrect.");
}

function createLockError(remainingMs) {
  const detail = `This session sent ${MAX_ATTEMPT_COUNT} incorrect passwords.`;
  return new HttpError(429, "password_locked", detail, {
    retryAfterSeconds: Math.ceil(remainingMs / SECOND_MS),
  });
}

/**
 * Returns `confirmPassword(session, password)`, which resolves to the account or throws 403 or 429.
 * The lock belongs to the session, so it never affects the account's other devices.
 */
export function createPasswordConfirmation({ database, commit, clock, passwordService }) {
  const accounts = createAccountRepository(database);
  const sessions = createSessionRepository(database);

  function countAttempt(sessionId) {
    const now = clock.now();
    const { attemptCount = 0, attemptedAt = 0 } = sessions.findPasswordAttempts(sessionId) ?? {};
    const remainingMs = attemptedAt + LOCK_DURATION_MS - now;
    const recentCount = remainingMs > 0 ? attemptCount : 0;
    if (recentCount >= MAX_ATTEMPT_COUNT) throw createLockError(remainingMs);

    sessions.setPasswordAttempts({ sessionId, attemptCount: recentCount + 1, attemptedAt: now });
    return recentCount + 1;
  }

  return async function confirmPassword({ id: sessionId, accountId }, password) {
    function resetAttempts(account) {
      sessions.setPasswordAttempts({ sessionId, attemptCount: 0, attemptedAt: 0 });
      return account;
    }

    // Counted before verification, so that parallel attempts gain nothing.
    const attemptCount = await commit(() => countAttempt(sessionId));
    const options = { currentSessionId: sessionId, onAccepted: resetAttempts };
    const confirmedAccount = await passwordService
      .checkPassword(accounts.findActiveById(accountId), password, options)
      .catch(async (error) => {
        await commit(() => sessions.decrementPasswordAttempts(sessionId));
        throw error;
      });

    if (confirmedAccount) return confirmedAccount;
    if (attemptCount >= MAX_ATTEMPT_COUNT) throw createLockError(LOCK_DURATION_MS);
    throw createWrongPasswordError();
  };
}

import { createAccountRepository } from "../account/repository.js";
import { normalizeUsername } from "../lib/identifiers.js";
import { generateToken } from "../lib/tokens.js";
import { createLoginThrottle } from "./loginThrottle.js";
import { hashPassword, verifyPassword } from "./passwordHash.js";
import { createSessionRepository } from "./sessionRepository.js";

/** Checks and sets passwords, for the app and the network alike. */
export function createPasswordService({ database, commit, clock, hashQueue }) {
  const accounts = createAccountRepository(database);
  const sessions = createSessionRepository(database);
  const throttle = createLoginThrottle();
  const dummyHash = hashPassword(generateToken());

  /** Call this within `commit`. It also voids profile links, which compare passwordChangedAt. */
  function setPassword({ accountId, passwordHash, currentSessionId }) {
    accounts.updatePassword({ accountId, passwordHash, now: clock.now() });
    sessions.deleteOtherSessions(accountId, currentSessionId);
    return accounts.findActiveById(accountId);
  }

  // Every failure costs two verifications, so timing reveals neither an account nor a pending password.
  async function findMatchingHash(account, password) {
    const isPending = account?.pendingPasswordExpiresAt > clock.now();
    for (const hash of [account?.passwordHash, isPending ? account.pendingPasswordHash : null]) {
      if (await verifyPassword(hash ?? (await dummyHash), password)) return hash;
    }
    return null;
  }

  /**
   * Resolves to `onAccepted(account)` if `password` is the current or pending one, otherwise to null.
   * `onAccepted` runs in the accepting transaction, so no password change can come in between.
   */
  async function checkPassword(account, password, { onAccepted, priority, currentSessionId }) {
    const passwordHash = await hashQueue.runTask(
      () => findMatchingHash(account, password),
      priority,
    );
    if (!passwordHash) return null;

    return commit(() => {
      // The account may have changed during verification.
      const latestAccount = accounts.findActiveById(account.id);
      if (latestAccount?.pendingPasswordHash === passwordHash) {
        return onAccepted(setPassword({ accountId: account.id, passwordHash, currentSessionId }));
      }
      return latestAccount?.passwordHash === passwordHash ? onAccepted(latestAccount) : null;
    });
  }

  /** `checkPassword` for a username, throttled per `source`. Throws 429 or 503. */
  function checkCredentials({ username: typedUsername, password, source, ...options }) {
    const username = normalizeUsername(typedUsername);
    return throttle.runAttempt({ username, source, password }, async () =>
      checkPassword(accounts.findActiveByUsername(username), password, options),
    );
  }

  return { checkCredentials, checkPassword, setPassword };
}

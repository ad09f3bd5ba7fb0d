import { createAccountRepository } from "../account/repository.js";
import { normalizeUsername } from "../lib/identifiers.js";
import { generateToken } from "../lib/tokens.js";
import { createLoginThrottle } from "./loginThrottle.js";
import { hashPassword, verifyPassword } from "./passwordHash.js";
import { createSessionRepository } from "./sessionRepository.js";

/** Checks and sets passwords, for the app and the network alike. */
export function createPasswordService({ database, clock, hashQueue }) {
  const accounts = createAccountRepository(database);
  const sessions = createSessionRepository(database);
  const throttle = createLoginThrottle();
  const dummyHash = hashPassword(generateToken());

  // Profile links are bound to passwordChangedAt, so this voids them too.
  const setPassword = database.transaction(({ accountId, passwordHash, currentSessionId }) => {
    accounts.updatePassword({ accountId, passwordHash, now: clock.now() });
    sessions.deleteOthers(accountId, currentSessionId);
    return accounts.findActiveById(accountId);
  }).immediate;

  // Every failure costs two verifications, so timing reveals neither an account nor a pending password.
  async function findMatchingHash(account, password) {
    const isPending = account?.pendingPasswordExpiresAt > clock.now();
    for (const hash of [account?.passwordHash, isPending ? account.pendingPasswordHash : null]) {
      if (await verifyPassword(hash ?? (await dummyHash), password)) return hash;
    }
    return null;
  }

  /** Returns the account if `password` is its current or pending password, otherwise null. */
  async function checkPassword(account, password, { priority, currentSessionId }) {
    const passwordHash = await hashQueue.runTask(
      () => findMatchingHash(account, password),
      priority,
    );
    if (!passwordHash) return null;

    // The account may have changed during verification.
    const latestAccount = accounts.findActiveById(account.id);
    if (latestAccount?.passwordHash === passwordHash) return latestAccount;
    if (latestAccount?.pendingPasswordHash !== passwordHash) return null;
    return setPassword({ accountId: account.id, passwordHash, currentSessionId });
  }

  /** Returns the active account with these credentials, or null. Throws 429 or 503. */
  function checkCredentials({ username: typedUsername, password, source, priority }) {
    const username = normalizeUsername(typedUsername);
    return throttle.runAttempt({ username, source, password }, async () =>
      checkPassword(accounts.findActiveByUsername(username), password, { priority }),
    );
  }

  return { checkCredentials, checkPassword, setPassword };
}

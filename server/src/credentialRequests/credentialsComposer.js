import { createAccountRepository } from "../account/repository.js";
import { hashPassword } from "../auth/passwordHash.js";
import { HOUR_MS } from "../lib/time.js";
import { generatePassword } from "./generateCredentials.js";
import { buildCredentialsMail } from "./mail.js";
import { createCredentialRequestRepository } from "./repository.js";

const VALIDITY_HOURS = 72;

/**
 * Generates the password at send time, so that the outbox never holds it. It becomes pending only
 * after delivery, so a failed attempt leaves the previously emailed password valid.
 * @returns {import("../mail/dispatcher.js").Composer}
 */
export function createCredentialsComposer({ database, commit, clock, config }) {
  const repository = createCredentialRequestRepository(database);
  const accounts = createAccountRepository(database);

  return async ({ requestId, accountId }) => {
    const account = accounts.findActiveById(accountId);
    if (!account) {
      await commit(() => repository.updateStatus(requestId, "rejected"));
      return null;
    }

    const password = generatePassword();
    const passwordHash = await hashPassword(password);
    return {
      message: buildCredentialsMail({ account, password, validityHours: VALIDITY_HOURS }, config),
      onDelivered() {
        const expiresAt = clock.now() + VALIDITY_HOURS * HOUR_MS;
        accounts.updatePendingPassword({ accountId, passwordHash, expiresAt });
        repository.updateStatus(requestId, "emailed");
      },
    };
  };
}

import { createWrongPasswordError } from "../auth/passwordConfirmation.js";
import { hashPassword } from "../auth/passwordHash.js";
import { HttpError } from "../http/HttpError.js";
import { findPasswordViolation } from "../inputRules/password.js";
import { createOutbox, MailKind } from "../mail/outbox.js";
import { createAccountRepository } from "./repository.js";

export function createAccountService(dependencies) {
  const { database, commit, hashQueue, passwordService, confirmPassword } = dependencies;
  const accounts = createAccountRepository(database);
  const outbox = createOutbox(dependencies);

  function replacePassword({ id: currentSessionId, accountId }, confirmedHash, passwordHash) {
    // Of two concurrent changes, only the first still knows the current password.
    if (accounts.findActiveById(accountId)?.passwordHash !== confirmedHash) {
      throw createWrongPasswordError();
    }
    const account = passwordService.setPassword({ accountId, passwordHash, currentSessionId });
    const { email, name, username, passwordChangedAt } = account;
    outbox.enqueueMail(MailKind.PASSWORD_CHANGED, { email, name, username, passwordChangedAt });
    return passwordChangedAt;
  }

  return {
    /** @returns {Promise<number>} the new `passwordChangedAt` */
    async changePassword(session, { currentPassword, newPassword }) {
      const violation = findPasswordViolation(newPassword, currentPassword);
      if (violation) {
        throw new HttpError(400, "invalid_password", `newPassword ${violation.description}.`);
      }

      const account = await confirmPassword(session, currentPassword);
      const passwordHash = await hashQueue.runTask(() => hashPassword(newPassword));
      return commit(() => replacePassword(session, account.passwordHash, passwordHash));
    },
  };
}

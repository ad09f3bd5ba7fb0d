const SELECT_ACTIVE_ACCOUNT = `
  SELECT accounts.id, username, email, name, radius_class AS radiusClass,
    password_hash AS passwordHash, password_changed_at AS passwordChangedAt,
    pending_password_hash AS pendingPasswordHash,
    pending_password_expires_at AS pendingPasswordExpiresAt
  FROM accounts JOIN customers ON customers.id = accounts.customer_id
  WHERE customers.status = 'active'`;

/** An account is active unless its customer is suspended. */
export function createAccountRepository(database) {
  const selectById = database.prepare(`${SELECT_ACTIVE_ACCOUNT} AND accounts.id = ?`);
  const selectByUsername = database.prepare(`${SELECT_ACTIVE_ACCOUNT} AND username = ?`);
  const insert = database.prepare(`
    INSERT INTO accounts (customer_id, username, password_changed_at)
    VALUES (:customerId, :username, :now)
    ON CONFLICT (username) DO NOTHING
    RETURNING id`);
  // password_changed_at always increases, because devices and profile links compare it.
  const updatePassword = database.prepare(`
    UPDATE accounts SET password_hash = :passwordHash,
      password_changed_at = max(:now, password_changed_at + 1),
      pending_password_hash = NULL, pending_password_expires_at = NULL
    WHERE id = :accountId`);
  const updatePendingPassword = database.prepare(`
    UPDATE accounts
    SET pending_password_hash = :passwordHash, pending_password_expires_at = :expiresAt
    WHERE id = :accountId`);

  return {
    findActiveById: (accountId) => selectById.get(accountId),
    findActiveByUsername: (username) => selectByUsername.get(username),
    /** Returns the id of the new account, which has no password, or undefined if `username` exists. */
    insertAccount: (account) => insert.get(account)?.id,
    updatePassword: (change) => updatePassword.run(change),
    updatePendingPassword: (change) => updatePendingPassword.run(change),
  };
}

const SELECT_ACTIVE_SESSION = `
  SELECT sessions.id, sessions.account_id AS accountId, accounts.username, customers.email,
    customers.msisdn, accounts.password_changed_at AS passwordChangedAt
  FROM sessions
  JOIN accounts ON accounts.id = sessions.account_id
  JOIN customers ON customers.id = accounts.customer_id
  WHERE customers.status = 'active' AND sessions.expires_at > ?`;

export function createSessionRepository(database) {
  const selectById = database.prepare(`${SELECT_ACTIVE_SESSION} AND sessions.id = ?`);
  const selectByHash = database.prepare(`${SELECT_ACTIVE_SESSION} AND refresh_token_hash = ?`);
  const insert = database.prepare(`
    INSERT INTO sessions (id, account_id, refresh_token_hash, expires_at)
    VALUES (:id, :accountId, :refreshTokenHash, :expiresAt)`);
  const updateExpiry = database.prepare("UPDATE sessions SET expires_at = ? WHERE id = ?");
  const deleteByHash = database.prepare("DELETE FROM sessions WHERE refresh_token_hash = ?");
  const deleteOtherSessions = database.prepare(
    "DELETE FROM sessions WHERE account_id = ? AND id IS NOT ?",
  );
  const selectAttempts = database.prepare(`
    SELECT password_attempt_count AS attemptCount, password_attempted_at AS attemptedAt
    FROM sessions WHERE id = ?`);
  const updateAttempts = database.prepare(`
    UPDATE sessions SET password_attempt_count = :attemptCount, password_attempted_at = :attemptedAt
    WHERE id = :sessionId`);
  const decrementAttempts = database.prepare(`
    UPDATE sessions SET password_attempt_count = max(0, password_attempt_count - 1) WHERE id = ?`);

  return {
    findActiveById: (sessionId, now) => selectById.get(now, sessionId),
    findActiveByRefreshTokenHash: (hash, now) => selectByHash.get(now, hash),
    insertSession: (session) => insert.run(session),
    updateExpiry: (sessionId, expiresAt) => updateExpiry.run(expiresAt, sessionId),
    deleteByRefreshTokenHash: (hash) => deleteByHash.run(hash),
    deleteOtherSessions: (accountId, currentSessionId = null) =>
      deleteOtherSessions.run(accountId, currentSessionId),
    findPasswordAttempts: (sessionId) => selectAttempts.get(sessionId),
    setPasswordAttempts: (attempts) => updateAttempts.run(attempts),
    decrementPasswordAttempts: (sessionId) => decrementAttempts.run(sessionId),
  };
}

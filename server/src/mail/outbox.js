/** Values of mail_outbox.kind. */
export const MailKind = {
  CONTACT: "contact",
  CREDENTIALS: "credentials",
  CREDENTIAL_NOTICE: "credential_notice",
  PASSWORD_CHANGED: "password_changed",
};

export function createOutbox({ database, clock }) {
  const insert = database.prepare(`
    INSERT INTO mail_outbox (kind, payload, created_at, next_attempt_at)
    VALUES (:kind, :payload, :now, :now)`);
  const selectNextDue = database.prepare(`
    SELECT id, kind, payload, created_at AS createdAt, attempt_count AS attemptCount
    FROM mail_outbox WHERE status = 'queued' AND next_attempt_at <= ?
    ORDER BY next_attempt_at, id LIMIT 1`);
  const updateStatus = database.prepare(`
    UPDATE mail_outbox SET status = ?, completed_at = ? WHERE id = ?`);
  const updateNextAttempt = database.prepare(`
    UPDATE mail_outbox SET attempt_count = attempt_count + 1, next_attempt_at = ? WHERE id = ?`);
  const updateAllToDue = database.prepare(`
    UPDATE mail_outbox SET next_attempt_at = :now WHERE status = 'queued' AND next_attempt_at > :now`);

  return {
    /** Call this in the transaction of the change that the mail reports. */
    enqueueMail: (kind, payload) =>
      insert.run({ kind, payload: JSON.stringify(payload), now: clock.now() }),
    findNextDue: () => selectNextDue.get(clock.now()),
    markDelivered: (mailId) => updateStatus.run("delivered", clock.now(), mailId),
    markDiscarded: (mailId) => updateStatus.run("discarded", clock.now(), mailId),
    scheduleRetry: (mailId, delayMs) => updateNextAttempt.run(clock.now() + delayMs, mailId),
    resetBackoff: () => updateAllToDue.run({ now: clock.now() }),
  };
}

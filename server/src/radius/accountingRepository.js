const SELECT_SESSION = `
  SELECT started_at AS startedAt, bytes_down AS bytesDown, bytes_up AS bytesUp FROM network_sessions
  WHERE account_id = :accountId AND session_key = :sessionKey`;

export function createAccountingRepository(database) {
  const selectIdByClass = database
    .prepare("SELECT id FROM accounts WHERE radius_class = ?")
    .pluck();
  const selectIdByUsername = database.prepare("SELECT id FROM accounts WHERE username = ?").pluck();
  const selectSessionByStart = database.prepare(`${SELECT_SESSION}
    AND started_at BETWEEN :startedAt - :toleranceMs AND :startedAt + :toleranceMs
    ORDER BY abs(started_at - :startedAt) LIMIT 1`);
  const selectSessionByEvent = database.prepare(`${SELECT_SESSION}
    ORDER BY :eventAt BETWEEN started_at AND last_event_at DESC, started_at DESC LIMIT 1`);
  const upsertSession = database.prepare(`
    INSERT INTO network_sessions (account_id, started_at, session_key, mac_address, last_event_at,
      bytes_down, bytes_up, is_stopped)
    VALUES (:accountId, :startedAt, :sessionKey, :macAddress, :eventAt,
      :bytesDown, :bytesUp, :isStopped)
    ON CONFLICT DO UPDATE SET last_event_at = max(last_event_at, :eventAt),
      bytes_down = max(bytes_down, :bytesDown), bytes_up = max(bytes_up, :bytesUp),
      is_stopped = max(is_stopped, :isStopped)`);
  const upsertDailyUsage = database.prepare(`
    INSERT INTO daily_usage (account_id, date, mac_address, bytes_down, bytes_up)
    VALUES (:accountId, :date, :macAddress, :bytesDown, :bytesUp)
    ON CONFLICT DO UPDATE SET bytes_down = bytes_down + :bytesDown, bytes_up = bytes_up + :bytesUp`);

  return {
    findAccountIdByClass: (radiusClass) => selectIdByClass.get(radiusClass),
    findAccountIdByUsername: (username) => selectIdByUsername.get(username),
    findSessionByStartTime: (criteria) => selectSessionByStart.get(criteria),
    /** Returns the session that was running at `eventAt`, otherwise the newest. */
    findSessionByEventTime: (criteria) => selectSessionByEvent.get(criteria),
    upsertSession: (values) => upsertSession.run(values),
    addDailyUsage: (usage) => upsertDailyUsage.run(usage),
  };
}

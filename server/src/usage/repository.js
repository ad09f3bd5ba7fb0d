export function createUsageRepository(database) {
  const selectDailyUsage = database.prepare(`
    SELECT date, sum(bytes_down) AS bytesDown, sum(bytes_up) AS bytesUp
    FROM daily_usage WHERE account_id = ? AND date BETWEEN ? AND ?
    GROUP BY date ORDER BY date`);
  const countNetworkSessions = database
    .prepare("SELECT count(*) FROM network_sessions WHERE account_id = ? AND last_event_at >= ?")
    .pluck();
  const selectMobileUsage = database.prepare(`
    SELECT used_bytes AS usedBytes, allowance_bytes AS allowanceBytes, measured_at AS measuredAt
    FROM mobile_usage WHERE msisdn = ? AND month = ?`);

  return {
    listDailyUsage: (accountId, startDate, endDate) =>
      selectDailyUsage.all(accountId, startDate, endDate),
    countNetworkSessions: (accountId, since) => countNetworkSessions.get(accountId, since),
    findMobileUsage: (msisdn, month) => selectMobileUsage.get(msisdn, month),
  };
}

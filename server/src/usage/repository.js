export function createUsageRepository(database) {
  // SQLite builds the JSON in half the time that converting its rows takes.
  const selectHotspotUsage = database.prepare(`
    SELECT json_object(
      'periodStart', :startDate,
      'periodEnd', :endDate,
      'bytesDown', coalesce(sum(bytes_down), 0),
      'bytesUp', coalesce(sum(bytes_up), 0),
      'sessionCount', (
        SELECT count(*) FROM network_sessions
        WHERE account_id = :accountId AND last_event_at >= :startsAt
      ),
      'fetchedAt', :fetchedAt,
      'dailyUsage', json_group_array(
        json_object('date', date, 'bytesDown', bytes_down, 'bytesUp', bytes_up)
      )
    ) AS json
    FROM (
      SELECT date, sum(bytes_down) AS bytes_down, sum(bytes_up) AS bytes_up FROM daily_usage
      WHERE account_id = :accountId AND date BETWEEN :startDate AND :endDate
      GROUP BY date ORDER BY date
    )`);
  const selectMobileUsage = database.prepare(`
    SELECT used_bytes AS usedBytes, allowance_bytes AS allowanceBytes, measured_at AS measuredAt
    FROM mobile_usage WHERE msisdn = ? AND month = ?`);

  return {
    getHotspotUsageJson: (criteria) => selectHotspotUsage.get(criteria).json,
    findMobileUsage: (msisdn, month) => selectMobileUsage.get(msisdn, month),
  };
}

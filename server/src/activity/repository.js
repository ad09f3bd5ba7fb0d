const MAX_ROW_COUNT = 50;

export function createActivityRepository(database) {
  const selectDevices = database.prepare(`
    SELECT devices.mac_address AS macAddress, first_seen_at AS firstSeenAt,
      last_seen_at AS lastSeenAt, last_auth_at AS lastAuthAt, last_auth_result AS lastAuthResult,
      total(bytes_down) AS bytesDown, total(bytes_up) AS bytesUp
    FROM devices
    LEFT JOIN daily_usage ON daily_usage.account_id = devices.account_id
      AND daily_usage.mac_address = devices.mac_address AND date >= :startDate
    WHERE devices.account_id = :accountId
    GROUP BY devices.mac_address
    ORDER BY last_seen_at DESC LIMIT ${MAX_ROW_COUNT}`);
  const selectNetworkSessions = database.prepare(`
    SELECT id, mac_address AS macAddress, started_at AS startedAt, last_event_at AS lastEventAt,
      bytes_down AS bytesDown, bytes_up AS bytesUp, is_stopped AS isStopped
    FROM (
      SELECT * FROM network_sessions WHERE account_id = ?
      ORDER BY last_event_at DESC LIMIT ${MAX_ROW_COUNT}
    )
    ORDER BY started_at DESC`);

  return {
    listDevices: (accountId, startDate) => selectDevices.all({ accountId, startDate }),
    listNetworkSessions: (accountId) => selectNetworkSessions.all(accountId),
  };
}

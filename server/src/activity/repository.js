import { formatTimestampSql } from "../database/sqlFragments.js";

const MAX_ROW_COUNT = 50;

// Each query returns the text of one JSON array, which is faster than converting its rows.
export function createActivityRepository(database) {
  const selectDevices = database.prepare(`
    SELECT json_group_array(json_object(
      'macAddress', mac_address,
      'firstSeenAt', ${formatTimestampSql("first_seen_at")},
      'lastSeenAt', ${formatTimestampSql("last_seen_at")},
      'lastAuthAt', ${formatTimestampSql("last_auth_at")},
      'lastAuthResult', last_auth_result,
      'bytesDown', bytes_down,
      'bytesUp', bytes_up
    )) AS json
    FROM (
      SELECT devices.*, total(bytes_down) AS bytes_down, total(bytes_up) AS bytes_up
      FROM devices
      LEFT JOIN daily_usage ON daily_usage.account_id = devices.account_id
        AND daily_usage.mac_address = devices.mac_address AND date >= :startDate
      WHERE devices.account_id = :accountId
      GROUP BY devices.mac_address
      ORDER BY last_seen_at DESC LIMIT ${MAX_ROW_COUNT}
    )`);
  const selectNetworkSessions = database.prepare(`
    SELECT json_group_array(json_object(
      'id', session_key || started_at,
      'macAddress', nullif(mac_address, ''),
      'startedAt', ${formatTimestampSql("started_at")},
      'durationSeconds', (last_event_at - started_at) / 1000,
      'bytesDown', bytes_down,
      'bytesUp', bytes_up,
      'isActive', iif(is_stopped OR last_event_at <= :activeSince, json('false'), json('true'))
    )) AS json
    FROM (
      SELECT * FROM network_sessions WHERE account_id = :accountId
      ORDER BY started_at DESC LIMIT ${MAX_ROW_COUNT}
    )`);

  return {
    getDevicesJson: (criteria) => selectDevices.get(criteria).json,
    getNetworkSessionsJson: (criteria) => selectNetworkSessions.get(criteria).json,
  };
}

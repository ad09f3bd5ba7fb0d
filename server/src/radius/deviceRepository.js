const INSERT_DEVICE = `
  INSERT INTO devices (account_id, mac_address, first_seen_at, last_seen_at, last_auth_at,
    last_auth_result)`;

export function createDeviceRepository(database) {
  const upsertAccepted = database.prepare(`${INSERT_DEVICE}
    VALUES (:accountId, :macAddress, :now, :now, :now, 'accepted')
    ON CONFLICT DO UPDATE
    SET last_seen_at = :now, last_auth_at = :now, last_auth_result = 'accepted'`);
  // Accounting implies that the network accepted the device when the session started.
  const upsertSeen = database.prepare(`${INSERT_DEVICE}
    VALUES (:accountId, :macAddress, :startedAt, :eventAt, :startedAt, 'accepted')
    ON CONFLICT DO UPDATE
    SET first_seen_at = min(first_seen_at, :startedAt), last_seen_at = max(last_seen_at, :eventAt)`);
  // Never inserts: anyone can send a wrong password for any username.
  const updateRejected = database.prepare(`
    UPDATE devices SET last_auth_at = :now, last_auth_result = 'rejected'
    WHERE account_id = (SELECT id FROM accounts WHERE username = :username)
      AND mac_address = :macAddress`);

  return {
    markAccepted: (device) => upsertAccepted.run(device),
    markSeen: (device) => upsertSeen.run(device),
    markRejected: (device) => updateRejected.run(device),
  };
}

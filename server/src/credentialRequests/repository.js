export function createCredentialRequestRepository(database) {
  const selectRecentTimes = database
    .prepare(
      `SELECT created_at FROM credential_requests
      WHERE customer_ref_key = ? AND created_at > ? ORDER BY created_at`,
    )
    .pluck();
  const insert = database.prepare(`
    INSERT INTO credential_requests (customer_ref_key, email, created_at)
    VALUES (:customerRefKey, :email, :now)`);
  const selectReceived = database.prepare(`
    SELECT id, customer_ref_key AS customerRefKey, email FROM credential_requests
    WHERE status = 'received' ORDER BY id LIMIT ?`);
  const updateStatus = database.prepare("UPDATE credential_requests SET status = ? WHERE id = ?");
  const selectCustomer = database.prepare(`
    SELECT customers.id, customer_ref AS customerRef, customer_ref_key AS customerRefKey,
      national_id_key AS nationalIdKey, email, status, accounts.id AS accountId
    FROM customers LEFT JOIN accounts ON accounts.customer_id = customers.id
    WHERE customer_ref_key = :key OR national_id_key = :key`);

  return {
    listRequestTimes: (customerRefKey, since) => selectRecentTimes.all(customerRefKey, since),
    insertRequest: (request) => insert.run(request),
    listReceivedRequests: (limit) => selectReceived.all(limit),
    updateStatus: (requestId, status) => updateStatus.run(status, requestId),
    /** import-customers guarantees that a key identifies at most one customer. */
    findCustomer: (key) => selectCustomer.get({ key }),
  };
}

export function createContactRepository(database) {
  const insert = database.prepare(`
    INSERT INTO contact_messages (local_id, created_at) VALUES (lower(?), ?)
    ON CONFLICT DO NOTHING`);

  return {
    /** @returns {boolean} false if `localId` is already stored */
    insertLocalId: (localId, now) => insert.run(localId, now).changes === 1,
  };
}

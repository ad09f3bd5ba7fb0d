export function createAccessPointRepository(database) {
  const selectFeedState = database.prepare(`
    SELECT epoch, coalesce(revision, 0) AS revision, updated_at AS updatedAt
    FROM access_point_feed
    LEFT JOIN access_points ON revision = (SELECT max(revision) FROM access_points)`);
  const selectChanges = database.prepare(`
    SELECT revision, id, name, lat, lng, address_text AS addressText, likelihood,
      is_deleted AS isDeleted, updated_at AS updatedAt
    FROM access_points WHERE revision > ? ORDER BY revision LIMIT ?`);
  const selectSummary = database.prepare(`
    SELECT count(*) AS totalCount,
      min(lat) AS south, min(lng) AS west, max(lat) AS north, max(lng) AS east
    FROM access_points WHERE is_deleted = 0`);

  return {
    /** Returns the epoch, and the revision and time of the latest change. */
    getFeedState: () => selectFeedState.get(),
    listChanges: (afterRevision, limit) => selectChanges.all(afterRevision, limit),
    getSummary: () => selectSummary.get(),
  };
}

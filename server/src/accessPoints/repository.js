import { formatTimestampSql } from "../database/sqlFragments.js";

export function createAccessPointRepository(database) {
  const selectFeedState = database.prepare(`
    SELECT epoch, coalesce(revision, 0) AS revision, updated_at AS updatedAt
    FROM access_point_feed
    LEFT JOIN access_points ON revision = (SELECT max(revision) FROM access_points)`);
  // One JSON array is faster to parse than thousands of rows are to convert.
  const selectChanges = database.prepare(`
    SELECT
      json_group_array(json_object(
        'id', id, 'name', name, 'lat', lat, 'lng', lng, 'addressText', address_text,
        'likelihood', likelihood, 'updatedAt', ${formatTimestampSql("updated_at")}
      )) FILTER (WHERE NOT is_deleted) AS items,
      json_group_array(id) FILTER (WHERE is_deleted) AS deletedIds,
      coalesce(max(revision), :afterRevision) AS lastRevision
    FROM (
      SELECT * FROM access_points WHERE revision > :afterRevision ORDER BY revision LIMIT :limit
    )`);
  const selectSummary = database.prepare(`
    SELECT count(*) AS totalCount,
      min(lat) AS south, min(lng) AS west, max(lat) AS north, max(lng) AS east
    FROM access_points WHERE is_deleted = 0`);

  return {
    /** Returns the epoch, and the revision and time of the latest change. */
    getFeedState: () => selectFeedState.get(),
    getChanges(afterRevision, limit) {
      const { items, deletedIds, lastRevision } = selectChanges.get({ afterRevision, limit });
      return { items: JSON.parse(items), deletedIds: JSON.parse(deletedIds), lastRevision };
    },
    getSummary: () => selectSummary.get(),
  };
}

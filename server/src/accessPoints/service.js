import { HttpError } from "../http/HttpError.js";
import { formatTimestamp } from "../lib/time.js";
import { createAccessPointRepository } from "./repository.js";

export function createAccessPointService({ database }) {
  const repository = createAccessPointRepository(database);
  let cachedSummary = null;

  // The summary scans the table, so it is computed once per revision.
  function getSummary(revision) {
    if (cachedSummary?.revision !== revision) {
      const { totalCount, ...boundingBox } = repository.getSummary();
      cachedSummary = { revision, totalCount, serviceRegion: totalCount > 0 ? boundingBox : null };
    }
    return cachedSummary;
  }

  function getPage(cursor, limit) {
    const feed = repository.getFeedState();
    const afterRevision = cursor ? parseCursor(cursor, feed) : 0;
    const { items, deletedIds, lastRevision } = repository.getChanges(afterRevision, limit);
    const { totalCount, serviceRegion } = getSummary(feed.revision);

    return {
      items,
      deletedIds,
      cursor: formatCursor({ epoch: feed.epoch, revision: lastRevision }),
      hasMore: lastRevision < feed.revision,
      updatedAt: feed.updatedAt === null ? null : formatTimestamp(feed.updatedAt),
      totalCount,
      serviceRegion,
    };
  }

  return {
    getLatestCursor: () => formatCursor(repository.getFeedState()),
    // One snapshot per page, since an import may commit between the queries.
    getPage: database.transaction(getPage),
  };
}

function formatCursor({ epoch, revision }) {
  return `${epoch}.${revision}`;
}

function parseCursor(cursor, feed) {
  const [, epoch, revision] = cursor.match(/^(\w+)\.(\d+)$/) ?? [];
  if (epoch !== feed.epoch || Number(revision) > feed.revision) {
    throw new HttpError(410, "cursor_invalid", "cursor is not valid; start again without it.");
  }
  return Number(revision);
}

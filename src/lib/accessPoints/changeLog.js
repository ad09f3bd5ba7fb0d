// The local copy of the server's change feed. Batches are immutable and only appended or dropped,
// so saving the log after a page writes that page alone.

import { forEachInSlices } from "./forEachInSlices";

/** @typedef {{ items: import("./quadtree").AccessPoint[], deletedIds: string[] }} ChangeBatch */

/**
 * @typedef {object} ChangeLog
 * @property {ChangeBatch[]} batches The last complete list.
 * @property {ChangeBatch[] | null} draftBatches The next list, while its download is incomplete.
 * @property {string | null} cursor
 * @property {number | null} syncedAt When the feed was last read to its end, in epoch milliseconds.
 * @property {import("./bounds").Bounds | null} serviceRegion
 */

// Keeps a stored batch of maximum-length rows under Android's limit of 2 MB per value.
const MAX_BATCH_SIZE = 500;
// The log is compacted when it has this many times the batches that its list needs.
const MAX_OVERHEAD_FACTOR = 1.5;

/** @type {ChangeLog} */
export const EMPTY_CHANGE_LOG = {
  batches: [],
  draftBatches: null,
  cursor: null,
  syncedAt: null,
  serviceRegion: null,
};

function createBatches(items, deletedIds) {
  const batches = deletedIds.length > 0 ? [{ items: [], deletedIds }] : [];
  for (let start = 0; start < items.length; start += MAX_BATCH_SIZE) {
    batches.push({ items: items.slice(start, start + MAX_BATCH_SIZE), deletedIds: [] });
  }
  return batches;
}

/** Adds a page of the feed. The list changes only with the last page, received at `now`. */
export function appendPage(log, { items, deletedIds, cursor, hasMore, serviceRegion }, now) {
  const batches = [...(log.draftBatches ?? log.batches), ...createBatches(items, deletedIds)];
  if (hasMore) return { ...log, draftBatches: batches, cursor };
  return { batches, draftBatches: null, cursor, syncedAt: now, serviceRegion };
}

/** Reads the feed from its start again. The current list stays usable until that completes. */
export function restartChangeLog(log) {
  return { ...log, draftBatches: [], cursor: null };
}

export function countItems(batches) {
  return batches.reduce((itemCount, { items }) => itemCount + items.length, 0);
}

/** @returns {Promise<Map<string, import("./quadtree").AccessPoint>>} The access points by id. */
export async function replayBatches(batches) {
  const accessPointsById = new Map();
  await forEachInSlices(batches, ({ items, deletedIds }) => {
    deletedIds.forEach((id) => accessPointsById.delete(id));
    items.forEach((item) => accessPointsById.set(item.id, item));
  });
  return accessPointsById;
}

/** Replaces the batches by `accessPoints`, the result of their replay, if that saves enough. */
export function compactChangeLog(log, accessPoints) {
  const batches = createBatches(accessPoints, []);
  return log.batches.length > batches.length * MAX_OVERHEAD_FACTOR ? { ...log, batches } : log;
}

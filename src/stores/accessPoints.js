import { createStore } from "zustand/vanilla";

import {
  appendPage,
  compactChangeLog,
  countItems,
  replayBatches,
  restartChangeLog,
} from "~/lib/accessPoints/changeLog";
import { createQuadtree, prepareQuadtree } from "~/lib/accessPoints/quadtree";
import { DAY_MS } from "~/lib/durations";
import { createAccessPointStorage } from "~/storage/accessPointStorage";

/**
 * @typedef {object} AccessPointIndex
 * @property {import("~/lib/accessPoints/quadtree").QuadtreeNode} quadtree
 * @property {Map<string, import("~/lib/accessPoints/quadtree").AccessPoint>} accessPointsById
 * @property {import("~/lib/accessPoints/bounds").Bounds | null} serviceRegion
 */

function isSyncDue({ batches, draftBatches, syncedAt }) {
  // The absolute age also covers a device clock that was set back.
  return draftBatches !== null || batches.length === 0 || Math.abs(Date.now() - syncedAt) >= DAY_MS;
}

/** Does nothing until the first `syncAccessPoints()`, so that launch never waits for the list. */
export function createAccessPointStore({ api, keyValueStorage }) {
  const storage = createAccessPointStorage(keyValueStorage);
  let changeLog = null;

  // With a full disk the list still works from memory, and the next write retries what is missing.
  const saveChangeLog = () => storage.writeChangeLog(changeLog).catch(() => {});

  async function fetchNextPage() {
    try {
      return await api.getAccessPointPage(changeLog.cursor ?? undefined);
    } catch (error) {
      if (error.status !== 410) throw error;
      changeLog = restartChangeLog(changeLog);
      return api.getAccessPointPage(undefined);
    }
  }

  return createStore((set, get) => {
    async function publishIndex() {
      const accessPointsById = await replayBatches(changeLog.batches);
      const quadtree = createQuadtree([...accessPointsById.values()]);
      await prepareQuadtree(quadtree);
      const { serviceRegion, syncedAt } = changeLog;
      set({ index: { quadtree, accessPointsById, serviceRegion }, syncedAt });
    }

    async function downloadChanges() {
      const lastIndexedBatch = changeLog.batches.at(-1);
      do {
        const page = await fetchNextPage();
        changeLog = appendPage(changeLog, page, Date.now());
        const downloadedCount = countItems(changeLog.draftBatches ?? changeLog.batches);
        const { totalCount } = page;
        set({ progress: { downloadedCount: Math.min(downloadedCount, totalCount), totalCount } });
        await saveChangeLog();
      } while (changeLog.draftBatches);

      if (!get().index || changeLog.batches.at(-1) !== lastIndexedBatch) {
        await publishIndex();
        changeLog = compactChangeLog(changeLog, get().index.quadtree.accessPoints);
        await saveChangeLog();
      }
    }

    return {
      /** @type {AccessPointIndex | null} Null until a complete list is loaded. */
      index: null,
      syncedAt: null,
      isSyncing: false,
      /** @type {{ downloadedCount: number, totalCount: number } | null} */
      progress: null,
      /** Why the last synchronization failed; kept until one succeeds. */
      error: null,

      /** Loads the stored list once, and downloads the changes if it is a day old. Never rejects. */
      async syncAccessPoints() {
        if (get().isSyncing) return;
        set({ isSyncing: true });
        try {
          if (!changeLog) {
            changeLog = await storage.readChangeLog();
            if (changeLog.syncedAt !== null) await publishIndex();
          }
          if (isSyncDue(changeLog)) await downloadChanges();
          set({ isSyncing: false, error: null, syncedAt: changeLog.syncedAt });
        } catch (error) {
          set({ isSyncing: false, error });
        }
      },
    };
  });
}

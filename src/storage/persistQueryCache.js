import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { persistQueryClient } from "@tanstack/react-query-persist-client";

import { STORAGE_KEYS, STORAGE_VERSION } from "./storageKeys";

/**
 * Restores the cached server responses and saves them on each change.
 *
 * @param {import("@tanstack/react-query").QueryClient} queryClient
 * @param {import("~/device/types").KeyValueStorage} storage
 * @returns {{ restored: Promise<void>, unsubscribe: () => void }} `restored` rejects after
 *   discarding a corrupt cache.
 */
export function persistQueryCache(queryClient, storage) {
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    // No throttle, so that a sign-out erases the stored figures before the app can be closed.
    persister: createAsyncStoragePersister({
      storage,
      key: STORAGE_KEYS.queryCache,
      throttleTime: 0,
    }),
    buster: String(STORAGE_VERSION),
    // The defaults drop the cache after a day, and any query whose last refetch failed.
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isTransient,
      shouldDehydrateMutation: () => false,
    },
  });

  return { restored, unsubscribe };
}

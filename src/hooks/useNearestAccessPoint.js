import { useMemo } from "react";
import { useStore } from "zustand";

import { findNearestAccessPoints } from "~/lib/accessPoints/findNearestAccessPoints";

import { useStores } from "./runtime";
import { useAccessPointIndex } from "./useAccessPointIndex";
import { usePosition } from "./usePosition";

/**
 * @returns {{
 *   isLoading: boolean,
 *   nearest: import("~/lib/accessPoints/findNearestAccessPoints").NearbyAccessPoint | null,
 * }} `nearest` is null without a precise position or without access points.
 */
export function useNearestAccessPoint() {
  const stores = useStores();
  const index = useAccessPointIndex();
  const { position, hasDistances } = usePosition();
  const hasSyncFailed = useStore(stores.accessPoints, (state) => state.error !== null);
  const hasPositionSettled = useStore(stores.position, (state) => state.hasSettled);

  const nearest = useMemo(() => {
    if (!index || !hasDistances) return null;
    return findNearestAccessPoints(index.quadtree, { origin: position, limit: 1 })[0] ?? null;
  }, [hasDistances, index, position]);

  return { isLoading: hasDistances ? !index && !hasSyncFailed : !hasPositionSettled, nearest };
}

import { useMemo, useState } from "react";
import { useStore } from "zustand";

import { useStores } from "~/hooks/runtime";
import { createQuadtree } from "~/lib/accessPoints/quadtree";
import { prepareTextSearch } from "~/lib/accessPoints/textSearch";

const hasHighCoverage = ({ likelihood }) => likelihood === "high";

/** The query and the filters. `filter` is their predicate, or null while none is on. */
export function useHotspotSearch({ quadtree, accessPointsById }) {
  const { savedIds } = useStore(useStores().savedHotspots);
  const [query, setQuery] = useState("");
  const [isHighOnly, setIsHighOnly] = useState(false);
  const [isSavedOnly, setIsSavedOnly] = useState(false);

  const filter = useMemo(() => {
    if (!isSavedOnly) return isHighOnly ? hasHighCoverage : null;
    const savedIdSet = new Set(savedIds);
    return (accessPoint) =>
      savedIdSet.has(accessPoint.id) && (!isHighOnly || hasHighCoverage(accessPoint));
  }, [isHighOnly, isSavedOnly, savedIds]);

  const filteredQuadtree = useMemo(
    () => (filter ? createQuadtree(quadtree.accessPoints.filter(filter)) : quadtree),
    [filter, quadtree],
  );

  return {
    query,
    isHighOnly,
    isSavedOnly,
    filter,
    filteredQuadtree,
    hasSavedHotspots: savedIds.some((id) => accessPointsById.has(id)),
    prepareSearch: () => prepareTextSearch(quadtree),
    setQuery,
    setIsHighOnly,
    setIsSavedOnly,
    clearFilters() {
      setIsHighOnly(false);
      setIsSavedOnly(false);
    },
  };
}

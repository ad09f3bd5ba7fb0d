import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";

import { useStores } from "./runtime";
import { useLocationProblem } from "./storeState";

/**
 * Returns the last known position and refreshes it while the screen has the focus: once, or
 * continuously with `isWatched`. Distances need a position that is precise and can be refreshed.
 *
 * @returns {{ position: import("~/device/types").Position | null, hasDistances: boolean }}
 */
export function usePosition({ isWatched = false } = {}) {
  const stores = useStores();
  const isFocused = useIsFocused();
  // This object is replaced on each resume and permission change, which restarts the effect.
  const locationAccess = useStore(stores.deviceStatus, (state) => state.locationAccess);
  const position = useStore(stores.position, (state) => state.position);

  useEffect(() => {
    if (!isFocused || !locationAccess) return undefined;
    const { refreshPosition, watchPosition } = stores.position.getState();
    refreshPosition();
    return isWatched ? watchPosition() : undefined;
  }, [isFocused, isWatched, locationAccess, stores]);

  const hasPreciseAccess = useLocationProblem() === null;
  return { position, hasDistances: position !== null && hasPreciseAccess };
}

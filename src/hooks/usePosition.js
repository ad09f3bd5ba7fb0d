import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";

import { findLocationProblem } from "~/lib/connectionStatus";

import { useStores } from "./runtime";

/** @returns {import("~/lib/connectionStatus").LocationProblem | null} */
export function useLocationProblem() {
  return useStore(
    useStores().deviceStatus,
    ({ locationAccess }) => locationAccess && findLocationProblem(locationAccess),
  );
}

/**
 * Returns the last known position and refreshes it while the screen has the focus: once, or
 * continuously with `isWatched`. An approximate position is too coarse for walking distances.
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

  const isApproximate = useLocationProblem() === "approximateLocation";
  return { position, hasDistances: position !== null && !isApproximate };
}

import { createStore } from "zustand/vanilla";

import { findLocationProblem } from "~/lib/connectionStatus";
import { createPersistedStore } from "~/storage/createPersistedStore";
import { STORAGE_KEYS } from "~/storage/storageKeys";

const isValidState = ({ position }) =>
  Number.isFinite(position?.lat) && Number.isFinite(position?.lng);

/** Holds the last known position, which outlives a relaunch but not the location permission. */
export function createPositionStore({ location, keyValueStorage }) {
  // A separate store, so that a watch does not write to storage on every fix.
  const persistedStore = createPersistedStore(
    { key: STORAGE_KEYS.lastPosition, storage: keyValueStorage, isValidState },
    () => ({ position: null }),
  );

  // The stored position is only a fallback, so a failed write needs no handling.
  const storePosition = (position) => persistedStore.setState({ position }).catch(() => {});

  async function readStoredPosition() {
    await persistedStore.persist.rehydrate();
    return persistedStore.getState().position;
  }

  return createStore((set, get) => ({
    /** @type {import("~/device/types").Position | null} */
    position: null,
    /** True once a first attempt to get a fix has ended. */
    hasSettled: false,
    /** True while a running watch keeps `position` current. */
    isTracking: false,

    /** Resolves to the current fix, or to null if there is none. */
    async refreshPosition() {
      const isPermitted = findLocationProblem(await location.getAccess()) !== "noPermission";
      if (isPermitted && !get().position) {
        const position = (await location.getLastKnownPosition()) ?? (await readStoredPosition());
        set({ position: get().position ?? position });
      }
      const currentPosition = isPermitted ? await location.getCurrentPosition() : null;
      const position = isPermitted ? (currentPosition ?? get().position) : null;
      set({ position, hasSettled: true });
      storePosition(position);
      return currentPosition;
    },

    /** Like `refreshPosition`, but immediate during a watch. */
    getCurrentPosition: async () => (get().isTracking ? get().position : get().refreshPosition()),

    /** @returns {import("~/device/types").Unsubscribe} */
    watchPosition() {
      const unsubscribe = location.watchPosition((position) => set({ position, isTracking: true }));
      return () => {
        unsubscribe();
        if (get().isTracking) storePosition(get().position);
        set({ isTracking: false });
      };
    },
  }));
}

import { createPersistedStore } from "~/storage/createPersistedStore";
import { STORAGE_KEYS } from "~/storage/storageKeys";

const isValidState = ({ savedIds }) => Array.isArray(savedIds);

export function createSavedHotspotStore({ keyValueStorage }) {
  return createPersistedStore(
    { key: STORAGE_KEYS.savedHotspots, storage: keyValueStorage, isValidState },
    (set) => ({
      /** @type {string[]} */
      savedIds: [],

      toggleSaved: (accessPointId) =>
        set(({ savedIds }) => ({
          savedIds: savedIds.includes(accessPointId)
            ? savedIds.filter((id) => id !== accessPointId)
            : [...savedIds, accessPointId],
        })),
      clearSavedHotspots: () => set({ savedIds: [] }),
    }),
  );
}

import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

import { STORAGE_VERSION } from "./storageKeys";

/**
 * Creates a zustand store that saves its state on each change; `set` returns the write's promise.
 * The store keeps its initial state until `store.persist.rehydrate()`, and also afterwards if the
 * stored value is unreadable or fails `isValidState`.
 *
 * @template State
 * @param {{
 *   key: string,
 *   storage: import("~/device/types").SecureStorage,
 *   isValidState: (storedState: object) => boolean,
 * }} options
 * @param {import("zustand").StateCreator<State>} createState
 */
export function createPersistedStore({ key, storage, isValidState }, createState) {
  return createStore(
    persist(createState, {
      name: key,
      version: STORAGE_VERSION,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      merge: (storedState, state) =>
        storedState && isValidState(storedState) ? { ...state, ...storedState } : state,
    }),
  );
}

import { SECOND_MS } from "~/lib/durations";
import { createPersistedStore } from "~/storage/createPersistedStore";
import { STORAGE_KEYS } from "~/storage/storageKeys";

const isValidState = ({ lockedUntil }) => Number.isFinite(lockedUntil);

/** Mirrors the server's lock after three wrong passwords, so that it survives a relaunch. */
export function createPasswordLockStore({ keyValueStorage }) {
  return createPersistedStore(
    { key: STORAGE_KEYS.passwordLock, storage: keyValueStorage, isValidState },
    (set) => ({
      lockedUntil: 0,

      startLock: (durationSeconds) =>
        set({ lockedUntil: Date.now() + durationSeconds * SECOND_MS }),
      clearLock: () => set({ lockedUntil: 0 }),
    }),
  );
}

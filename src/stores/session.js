import { createPersistedStore } from "~/storage/createPersistedStore";
import { SECURE_STORAGE_KEYS } from "~/storage/storageKeys";

/** @typedef {import("~/network/api").Schemas["Session"]} Session */

function isValidState({ session }) {
  if (session === null) return true;
  return ["username", "token", "refreshToken"].every((key) => typeof session?.[key] === "string");
}

/** `hasExpired` tells a session that the server ended from one that the user signed out of. */
export function createSessionStore({ secureStorage }) {
  return createPersistedStore(
    { key: SECURE_STORAGE_KEYS.session, storage: secureStorage, isValidState },
    (set, get) => ({
      /** @type {Session | null} */
      session: null,
      hasExpired: false,

      startSession: (session) => set({ session, hasExpired: false }),
      updateTokens: (tokens) => set({ session: { ...get().session, ...tokens } }),
      expireSession: () => set({ session: null, hasExpired: true }),
      endSession: () => set({ session: null, hasExpired: false }),
    }),
  );
}

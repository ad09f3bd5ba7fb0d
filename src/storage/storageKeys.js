/** Increment when a stored value changes shape, and migrate it in `createPersistedStore`. */
export const STORAGE_VERSION = 1;

export const STORAGE_KEYS = {
  accessPoints: "veranda.accessPoints",
  contactQueue: "veranda.contactQueue",
  deviceSetup: "veranda.deviceSetup",
  lastPosition: "veranda.lastPosition",
  passwordLock: "veranda.passwordLock",
  queryCache: "veranda.queryCache",
  savedHotspots: "veranda.savedHotspots",
};

export const SECURE_STORAGE_KEYS = {
  session: "veranda.session",
};

const STORAGE_KEY = "veranda.simulatedDevice.v1";

/** Returns the state saved by the previous page load, or null. */
export const loadDeviceState = () => JSON.parse(localStorage.getItem(STORAGE_KEY));

/** Saves what outlives the app's process on a phone. */
export function saveDeviceState({ isActive, isSplashVisible, ...persistentState }) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(persistentState));
}

export const clearDeviceState = () => localStorage.removeItem(STORAGE_KEY);

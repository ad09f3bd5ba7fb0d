const LAUNCH_STORE_NAMES = [
  "session",
  "deviceSetup",
  "contactQueue",
  "passwordLock",
  "savedHotspots",
];

/** Reads the stores that the first screen needs. The access point list loads later, on demand. */
export async function restoreStores(stores) {
  await Promise.all(LAUNCH_STORE_NAMES.map((name) => stores[name].persist.rehydrate()));

  // The iOS keychain survives a reinstallation of the app, and the setup state does not.
  const { session } = stores.session.getState();
  const deviceSetup = stores.deviceSetup.getState();
  if (session && session.username !== deviceSetup.username) {
    deviceSetup.resetForAccount(session.username);
  }
}

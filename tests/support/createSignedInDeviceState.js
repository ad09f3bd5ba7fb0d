import { SECURE_STORAGE_KEYS, STORAGE_KEYS, STORAGE_VERSION } from "../../src/storage/storageKeys";

export function serializeStoreState(state) {
  return JSON.stringify({ state, version: STORAGE_VERSION });
}

/**
 * Returns the state of a simulated device on which `customer` has signed in, finished the setup
 * and granted both permissions. `setup` overrides fields of the stored setup state, and
 * `deviceState` those of the device.
 */
export async function createSignedInDeviceState(server, customer, { setup, deviceState }) {
  const session = await server.logIn(customer);
  const profile = await server.createProfile(customer, session);
  const { passwordChangedAt, profileVersion } = profile;

  const deviceSetup = {
    username: session.username,
    setupState: "configured",
    wizardStep: "device",
    hasOperatorSim: session.hasOperatorSim,
    installedProfile: { passwordChangedAt, profileVersion },
    ...setup,
  };

  return {
    locationPermission: "granted",
    notificationPermission: "granted",
    installedProfile: deviceSetup.installedProfile && profile,
    approval: "approved",
    secureEntries: { [SECURE_STORAGE_KEYS.session]: serializeStoreState({ session }) },
    ...deviceState,
    keyValueEntries: {
      [STORAGE_KEYS.deviceSetup]: serializeStoreState(deviceSetup),
      ...deviceState?.keyValueEntries,
    },
  };
}

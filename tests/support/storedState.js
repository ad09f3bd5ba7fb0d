import { waitFor } from "@testing-library/react-native";

import { STORAGE_KEYS } from "~/storage/storageKeys";

export function getStoredSetupState(app) {
  return JSON.parse(app.getDeviceState().keyValueEntries[STORAGE_KEYS.deviceSetup]).state
    .setupState;
}

/** Returns the resource name of each query in the stored cache, such as "faq". */
export function listCachedResources(app) {
  const { clientState } = JSON.parse(app.getDeviceState().keyValueEntries[STORAGE_KEYS.queryCache]);
  return clientState.queries.map(({ queryKey }) => queryKey.at(-1));
}

export function waitUntilCached(app, resourceName) {
  return waitFor(() => expect(listCachedResources(app)).toContain(resourceName));
}

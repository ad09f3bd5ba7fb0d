import { createStore } from "zustand/vanilla";

import { createAppLifecycle } from "./appLifecycle";
import { getDeviceInfo } from "./deviceInfo";
import { DEFAULT_DEVICE_STATE } from "./deviceState";
import { createHttpConfig } from "./httpConfig";
import { createLinkOpener } from "./linkOpener";
import { createLocationService } from "./location";
import { createNetworkMonitor } from "./networkMonitor";
import { createNotificationService } from "./notifications";
import { createProfileInstaller } from "./profileInstaller";
import { createKeyValueStorage, createSecureStorage } from "./storage";

/**
 * Creates stand-ins for every service except the map. They share one store, which tests and the
 * preview's controls read and set. `services.deviceInfo` is fixed at creation.
 *
 * @param {object} options
 * @param {import("~/device/types").Services["httpConfig"]} options.httpConfig
 * @param {Partial<typeof DEFAULT_DEVICE_STATE>} [options.initialState]
 */
export function createSimulatedDevice({ httpConfig, initialState }) {
  const store = createStore(() => ({ ...DEFAULT_DEVICE_STATE, ...initialState }));
  const services = {
    httpConfig: createHttpConfig(store, httpConfig),
    keyValueStorage: createKeyValueStorage(store),
    secureStorage: createSecureStorage(store),
    networkMonitor: createNetworkMonitor(store),
    location: createLocationService(store),
    notifications: createNotificationService(store),
    profileInstaller: createProfileInstaller(store),
    linkOpener: createLinkOpener(store),
    deviceInfo: getDeviceInfo(store.getState()),
    appLifecycle: createAppLifecycle(store),
  };
  return { services, store };
}

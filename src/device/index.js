import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { getApiUrl } from "~/env";

import { createAndroidProfileInstaller } from "./androidProfileInstaller";
import { createAppLifecycle } from "./appLifecycle";
import { getDeviceInfo } from "./deviceInfo";
import { createIosProfileInstaller } from "./iosProfileInstaller";
import { createLinkOpener } from "./linkOpener";
import { createLocationService } from "./location";
import { createMapService } from "./map";
import { createNetworkMonitor } from "./networkMonitor";
import { createNotificationService } from "./notifications";
import { createSecureStorage } from "./secureStorage";

/**
 * Creates the services of a phone. Call it once, before the first render.
 *
 * @returns {import("./types").Services}
 */
export function createDeviceServices() {
  const baseURL = getApiUrl();
  const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;

  return {
    httpConfig: { baseURL },
    keyValueStorage: AsyncStorage,
    secureStorage: createSecureStorage(),
    networkMonitor: createNetworkMonitor({ reachabilityUrl: `${baseURL}/health` }),
    location: createLocationService(),
    notifications: createNotificationService(),
    profileInstaller:
      Platform.OS === "android" ? createAndroidProfileInstaller() : createIosProfileInstaller(),
    linkOpener: createLinkOpener(),
    deviceInfo: getDeviceInfo(),
    appLifecycle: createAppLifecycle(),
    map: createMapService({ isConfigured: hasGoogleMapsKey }),
  };
}

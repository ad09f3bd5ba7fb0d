import { createApi } from "~/network/api";
import { createQueryClient } from "~/network/queryClient";
import { createAccessPointStore } from "~/stores/accessPoints";
import { createContactQueueStore } from "~/stores/contactQueue";
import { createDeviceSetupStore } from "~/stores/deviceSetup";
import { createDeviceStatusStore } from "~/stores/deviceStatus";
import { createPasswordLockStore } from "~/stores/passwordLock";
import { createPositionStore } from "~/stores/position";
import { createSavedHotspotStore } from "~/stores/savedHotspots";
import { createSessionStore } from "~/stores/session";
import { createSetupPasswordStore } from "~/stores/setupPassword";

/**
 * Creates everything that lives for one launch of the app.
 *
 * @param {import("~/device/types").Services} services
 */
export function createRuntime(services) {
  const session = createSessionStore(services);
  const api = createApi({ httpConfig: services.httpConfig, sessionStore: session });

  const stores = {
    session,
    accessPoints: createAccessPointStore({ api, keyValueStorage: services.keyValueStorage }),
    contactQueue: createContactQueueStore(services),
    deviceSetup: createDeviceSetupStore(services),
    deviceStatus: createDeviceStatusStore(services),
    passwordLock: createPasswordLockStore(services),
    position: createPositionStore(services),
    savedHotspots: createSavedHotspotStore(services),
    setupPassword: createSetupPasswordStore(),
  };

  return { services, api, stores, queryClient: createQueryClient() };
}

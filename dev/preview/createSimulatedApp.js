import { App } from "~/app/App";

import { createMapStandIn } from "../map";
import { createSimulatedDevice } from "../standIns";
import { createServerConfig } from "./serverConfig";

/** Binds the app to a new simulated device, whose store becomes `globalThis.simulatedDevice`. */
export function createSimulatedApp({ httpConfig = createServerConfig(), initialState } = {}) {
  const device = createSimulatedDevice({ httpConfig, initialState });
  const services = { ...device.services, map: createMapStandIn({ baseURL: httpConfig.baseURL }) };
  globalThis.simulatedDevice = device.store;

  function SimulatedApp() {
    return <App services={services} />;
  }

  return { SimulatedApp, store: device.store };
}

import { setMaxListeners } from "node:events";

import { act, render, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { App } from "~/app/App";

import { createMapStandIn } from "../../dev/map";
import { createSimulatedDevice } from "../../dev/standIns";
import { signIn } from "./actions";
import { createSignedInDeviceState } from "./createSignedInDeviceState";
import { createDevServerClient } from "./devServerClient";

// Ends the requests that a test leaves in flight, such as those that a "hang" fault holds.
let requestAbortController;
beforeEach(() => {
  requestAbortController = new AbortController();
  setMaxListeners(Infinity, requestAbortController.signal);
});
afterEach(() => requestAbortController.abort());

/**
 * Renders the whole app on a simulated device, against the real server.
 *
 * @param {object} [options]
 * @param {object} [options.deviceState] Overrides of dev/standIns/deviceState.js.
 * @param {object[]} [options.faults] Server faults that apply from the start.
 * @param {Partial<import("~/device/types").Services>} [options.services] Replaces stand-ins.
 */
export async function launchApp({
  server = createDevServerClient(),
  deviceState,
  faults = [],
  services: serviceOverrides,
} = {}) {
  // Responses of a real server arrive at any time, so their updates cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  await server.setFaults(...faults);
  const device = createSimulatedDevice({
    httpConfig: { ...server.httpConfig, signal: requestAbortController.signal },
    initialState: { platform: Platform.OS, ...deviceState },
  });
  const services = {
    ...device.services,
    map: createMapStandIn(server.httpConfig),
    ...serviceOverrides,
  };

  async function renderApp() {
    device.store.setState({ isSplashVisible: true });
    render(<App services={services} />);
    await waitFor(() => expect(device.store.getState().isSplashVisible).toBe(false));
  }

  const setDeviceState = (state) => act(async () => device.store.setState(state));

  await renderApp();

  return {
    server,
    services,
    getDeviceState: device.store.getState,
    setDeviceState,

    /** Sends the app to the background, applies `state` and brings the app back. */
    async resume(state = {}) {
      await setDeviceState({ isActive: false });
      await setDeviceState(state);
      await setDeviceState({ isActive: true });
    },

    /** Closes the app, applies `state` and starts the app over the same storage. */
    async relaunch(state = {}) {
      screen.unmount();
      device.store.setState(state);
      await renderApp();
    },
  };
}

/**
 * `launchApp` for a new customer who is signed in on a configured device.
 *
 * @param {object} [options] Those of `launchApp`, and:
 * @param {object} [options.customer] The body of POST /dev/customers.
 * @param {object} [options.setup] Overrides of the stored setup state.
 */
export async function launchSignedInApp({ customer: customerOptions, ...options } = {}) {
  const server = createDevServerClient();
  const customer = await server.createCustomer(customerOptions);
  const deviceState = await createSignedInDeviceState(server, customer, options);

  return { customer, ...(await launchApp({ ...options, server, deviceState })) };
}

/** `launchApp` for a new customer, who signs in and arrives at wizard step 1. */
export async function launchWizard({ customer: customerOptions, ...options } = {}) {
  const app = await launchApp(options);
  const customer = await app.server.createCustomer(customerOptions);
  await signIn(customer);
  await screen.findByText("Step 1 of 4");

  return { customer, ...app };
}

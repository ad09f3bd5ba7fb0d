import { createSimulatedApp } from "./createSimulatedApp";
import { FramedPreview } from "./FramedPreview";
import { createServerConfig } from "./serverConfig";
import { StatusBarOverlay } from "./StatusBarOverlay";
import { loadDeviceState, saveDeviceState } from "./storedDeviceState";

const MIN_FRAMED_WINDOW_WIDTH = 800;

/**
 * Returns the page's root component: the phone frame with its controls or, in a narrow window and
 * with `?frame=none`, the app alone. `?api=` and `?client=` override the server configuration.
 */
export function createBrowserRoot() {
  const query = new URLSearchParams(window.location.search);
  const httpConfig = createServerConfig({
    serverUrl: query.get("api"),
    clientId: query.get("client"),
  });

  if (query.get("frame") !== "none" && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
    query.set("frame", "none");
    return function FramedRoot() {
      return <FramedPreview appUrl={`?${query}`} httpConfig={httpConfig} />;
    };
  }

  const initialState = loadDeviceState() ?? globalThis.initialDeviceState;
  const { SimulatedApp, store } = createSimulatedApp({ httpConfig, initialState });
  store.subscribe(() => saveDeviceState(store.getState()));

  return function DeviceScreenRoot() {
    return (
      <>
        <SimulatedApp />
        <StatusBarOverlay store={store} />
      </>
    );
  };
}

import { subscribeToValue } from "./deviceState";

/** @returns {import("~/device/types").AppLifecycle} */
export function createAppLifecycle(store) {
  return {
    subscribe: (listener) => subscribeToValue(store, (state) => state.isActive, listener),
    hideSplashScreen: () => store.setState({ isSplashVisible: false }),
  };
}

import { answerPrompt, hasLocationAccess, isAndroid, subscribeToValue } from "./deviceState";

const selectPosition = (state) => (hasLocationAccess(state) ? state.position : null);

/** @returns {import("~/device/types").LocationService} */
export function createLocationService(store) {
  const getPosition = async () => selectPosition(store.getState());

  return {
    async getAccess() {
      const state = store.getState();
      return {
        permission: state.locationPermission,
        backgroundPermission: isAndroid(state) ? state.backgroundLocationPermission : null,
        isPrecise: state.locationPermission === "granted" && state.isLocationPrecise,
        areServicesEnabled: state.areLocationServicesEnabled,
      };
    },
    requestPermission: async () => answerPrompt(store, "locationPermission"),
    async requestBackgroundPermission() {
      const state = store.getState();
      if (isAndroid(state) && state.locationPermission === "granted") {
        answerPrompt(store, "backgroundLocationPermission");
      }
    },
    getLastKnownPosition: getPosition,
    getCurrentPosition: getPosition,
    watchPosition(listener) {
      // As on a phone, a watch that starts without the permission never reports a position.
      if (store.getState().locationPermission !== "granted") return () => {};

      const reportPosition = (position) => position && listener(position);
      reportPosition(selectPosition(store.getState()));
      return subscribeToValue(store, selectPosition, reportPosition);
    },
  };
}

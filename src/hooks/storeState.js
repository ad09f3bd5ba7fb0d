import { useStore } from "zustand";

import { findLocationProblem, isNetworkOnline } from "~/lib/connectionStatus";

import { useStores } from "./runtime";

/** @returns {string | null} Null while signed out. */
export function useUsername() {
  return useStore(useStores().session, (state) => state.session?.username ?? null);
}

export function useDeviceSetup() {
  return useStore(useStores().deviceSetup);
}

export function useDeviceStatus() {
  return useStore(useStores().deviceStatus);
}

/** @returns {boolean | null} Null until the network state has been read. */
export function useIsOnline() {
  return useStore(useStores().deviceStatus, ({ network }) => network && isNetworkOnline(network));
}

/** @returns {import("~/lib/connectionStatus").LocationProblem | null} */
export function useLocationProblem() {
  return useStore(
    useStores().deviceStatus,
    ({ locationAccess }) => locationAccess && findLocationProblem(locationAccess),
  );
}

/** The answer of wizard step 2 or, until it is given, whether the account has a mobile line. */
export function useHasOperatorSim() {
  const session = useStore(useStores().session, (state) => state.session);
  return useDeviceSetup().hasOperatorSim ?? session.hasOperatorSim;
}

import { useStore } from "zustand";

import { isNetworkOnline } from "~/lib/connectionStatus";

import { useStores } from "./runtime";

/** @returns {import("~/stores/session").Session | null} */
export function useSession() {
  return useStore(useStores().session, (state) => state.session);
}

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

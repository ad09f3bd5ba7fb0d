import { useFocusEffect } from "@react-navigation/native";
import { onlineManager } from "@tanstack/react-query";
import { useCallback } from "react";
import { useStore } from "zustand";

import { useServices, useStores } from "./runtime";

/**
 * Loads the access points, and checks their age on focus, on resume and on reconnection.
 *
 * @returns {import("~/stores/accessPoints").AccessPointIndex | null}
 */
export function useAccessPointIndex() {
  const { appLifecycle } = useServices();
  const store = useStores().accessPoints;

  useFocusEffect(
    useCallback(() => {
      const { syncAccessPoints } = store.getState();
      syncAccessPoints();
      const subscriptions = [
        appLifecycle.subscribe((isActive) => isActive && syncAccessPoints()),
        onlineManager.subscribe((isOnline) => isOnline && syncAccessPoints()),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [appLifecycle, store]),
  );

  return useStore(store, (state) => state.index);
}

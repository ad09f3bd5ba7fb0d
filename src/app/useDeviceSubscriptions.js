import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices, useStores } from "~/hooks/runtime";
import { useIsOnline } from "~/hooks/storeState";

/** Keeps the device status store and React Query informed of the network and of app resumes. */
export function useDeviceSubscriptions() {
  const { appLifecycle, networkMonitor } = useServices();
  const { handleNetworkChange, handleSuspension, refreshStatus } =
    useStores().deviceStatus.getState();
  const isOnline = useIsOnline();

  useEffect(() => {
    refreshStatus();
    return networkMonitor.subscribe(handleNetworkChange);
  }, [handleNetworkChange, networkMonitor, refreshStatus]);

  useEffect(() => {
    return appLifecycle.subscribe((isActive) => {
      focusManager.setFocused(isActive);
      if (isActive) refreshStatus();
      else handleSuspension();
    });
  }, [appLifecycle, handleSuspension, refreshStatus]);

  useEffect(() => {
    onlineManager.setOnline(isOnline !== false);
  }, [isOnline]);
}

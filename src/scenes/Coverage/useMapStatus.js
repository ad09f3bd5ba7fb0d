import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";

import { useServices } from "~/hooks/runtime";
import { SECOND_MS } from "~/lib/durations";

// Google Maps has no error event: a map that fails only never reports that it has loaded.
const LOAD_TIMEOUT_MS = 15 * SECOND_MS;

/** `status` is "loading", "loaded", "failed" or "unconfigured". */
export function useMapStatus() {
  const { map, appLifecycle } = useServices();
  const isFocused = useIsFocused();
  const [isActive, setIsActive] = useState(true);
  const [status, setStatus] = useState(map.isConfigured ? "loading" : "unconfigured");

  useEffect(() => appLifecycle.subscribe(setIsActive), [appLifecycle]);

  // A map that is not on the screen does not load, so that time does not count.
  useEffect(() => {
    if (status !== "loading" || !isFocused || !isActive) return undefined;
    const timer = setTimeout(() => setStatus("failed"), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isActive, isFocused, status]);

  return {
    status,
    isAvailable: status === "loading" || status === "loaded",
    // On Android, a map that is detached before it is ready never draws markers again.
    isMounted: status === "loaded" || (status === "loading" && isFocused),
    markLoaded: useCallback(() => setStatus("loaded"), []),
    markFailed: () => setStatus("failed"),
    retryLoading: () => setStatus("loading"),
  };
}

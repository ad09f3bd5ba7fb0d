import { useEffect, useState } from "react";

import { MINUTE_MS } from "~/lib/durations";

import { useServices } from "./runtime";

/** Returns the time in milliseconds, updated every `intervalMs` and when the app resumes. */
export function useNow(intervalMs = MINUTE_MS) {
  const { appLifecycle } = useServices();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = appLifecycle.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appLifecycle, intervalMs]);

  return now;
}

import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { RuntimeContext } from "~/hooks/runtime";
import { persistQueryCache } from "~/storage/persistQueryCache";

import { createRuntime } from "./createRuntime";

const LAUNCH_STORE_NAMES = [
  "session",
  "deviceSetup",
  "contactQueue",
  "passwordLock",
  "savedHotspots",
];

/** Renders `children` once the stored state is restored. It never waits for the network. */
export function RuntimeProvider({ services, children }) {
  const [runtime] = useState(() => createRuntime(services));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const queryCache = persistQueryCache(runtime.queryClient, runtime.services.keyValueStorage);
    const rehydrations = LAUNCH_STORE_NAMES.map((name) => runtime.stores[name].persist.rehydrate());
    // A value that cannot be restored leaves its initial state, and the app still starts.
    Promise.allSettled([queryCache.restored, ...rehydrations]).then(() => setIsRestored(true));
    return queryCache.unsubscribe;
  }, [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        {isRestored && children}
      </QueryClientProvider>
    </RuntimeContext>
  );
}

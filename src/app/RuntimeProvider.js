import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { RuntimeContext } from "~/hooks/runtime";
import { persistQueryCache } from "~/storage/persistQueryCache";

import { createRuntime } from "./createRuntime";
import { restoreStores } from "./restoreStores";

/** Renders `children` once the stored state is restored. It never waits for the network. */
export function RuntimeProvider({ services, children }) {
  const [runtime] = useState(() => createRuntime(services));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const queryCache = persistQueryCache(runtime.queryClient, runtime.services.keyValueStorage);
    // A value that cannot be restored leaves its initial state, and the app still starts.
    Promise.allSettled([queryCache.restored, restoreStores(runtime.stores)]).then(() =>
      setIsRestored(true),
    );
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

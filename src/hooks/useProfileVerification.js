import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { findUpdateReason } from "~/lib/findUpdateReason";

import { NETWORKS_QUERY_KEY } from "./queries";
import { useApi, useServices, useStores } from "./runtime";

/** Returns a function that sets `needs_update` if the installed profile is stale or missing. */
export function useProfileVerification() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { profileInstaller } = useServices();
  const { deviceSetup } = useStores();

  return useCallback(async () => {
    const { setupState, installedProfile } = deviceSetup.getState();
    if (setupState !== "configured") return;

    // Bypasses the cache, whose values can be older than the installation.
    const [account, networks, { isInstalled }] = await Promise.all([
      api.getAccount().catch(() => null),
      api.getNetworks().catch(() => null),
      profileInstaller.getStatus(),
    ]);
    if (networks) queryClient.setQueryData(NETWORKS_QUERY_KEY, networks);

    const wasProfileReplaced = deviceSetup.getState().installedProfile !== installedProfile;
    const updateReason = findUpdateReason({ installedProfile, account, networks, isInstalled });
    if (updateReason && !wasProfileReplaced) deviceSetup.getState().markNeedsUpdate(updateReason);
  }, [api, deviceSetup, profileInstaller, queryClient]);
}

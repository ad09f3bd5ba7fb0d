import { useQuery } from "@tanstack/react-query";

import { DAY_MS, MINUTE_MS } from "~/lib/durations";
import { getAccountQueryKey } from "~/network/queryClient";

import { useApi } from "./runtime";
import { useUsername } from "./storeState";

export const NETWORKS_QUERY_KEY = ["networks"];

const ACCOUNT_DATA_MAX_AGE_MS = 15 * MINUTE_MS;

/** A query of the signed-in account's data. */
function useAccountScopedQuery(resourceName, options) {
  const username = useUsername();

  return useQuery({
    queryKey: getAccountQueryKey(username, resourceName),
    enabled: username !== null,
    staleTime: ACCOUNT_DATA_MAX_AGE_MS,
    refetchInterval: ACCOUNT_DATA_MAX_AGE_MS,
    ...options,
  });
}

export function useAccountQuery() {
  return useAccountScopedQuery("details", { queryFn: useApi().getAccount });
}

export function useHotspotUsageQuery() {
  const api = useApi();

  async function fetchBothPeriods() {
    const [month, last30Days] = await Promise.all([
      api.getHotspotUsage("month"),
      api.getHotspotUsage("last30days"),
    ]);
    return { month, last30Days };
  }

  return useAccountScopedQuery("hotspotUsage", { queryFn: fetchBothPeriods });
}

/** Use only for an account that has an msisdn. */
export function useMobileUsageQuery() {
  return useAccountScopedQuery("mobileUsage", { queryFn: useApi().getMobileUsage });
}

export function useActivityQuery() {
  return useAccountScopedQuery("activity", { queryFn: useApi().getActivity, staleTime: 0 });
}

export function useNetworksQuery() {
  return useQuery({
    queryKey: NETWORKS_QUERY_KEY,
    queryFn: useApi().getNetworks,
    staleTime: DAY_MS,
  });
}

export function useFaqQuery() {
  return useQuery({ queryKey: ["faq"], queryFn: useApi().getFaq, staleTime: 7 * DAY_MS });
}

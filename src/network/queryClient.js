import { QueryClient } from "@tanstack/react-query";

const ACCOUNT_SCOPE = "account";

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Age triggers a refresh but never evicts.
        gcTime: Infinity,
        // An offline request fails at once, so that the screen shows an error and not a skeleton.
        networkMode: "always",
        refetchOnReconnect: true,
        // The HTTP client retries.
        retry: false,
      },
    },
  });
}

/** The key includes `username` so that one account can never read another's cache. */
export function getAccountQueryKey(username, resourceName) {
  return [ACCOUNT_SCOPE, username, resourceName];
}

/** @param {QueryClient} queryClient */
export function removeAccountQueries(queryClient) {
  queryClient.removeQueries({ queryKey: [ACCOUNT_SCOPE] });
}

/**
 * Marks all account data as stale, and resolves when the queries in use have been fetched again.
 *
 * @param {QueryClient} queryClient
 */
export function invalidateAccountQueries(queryClient) {
  return queryClient.invalidateQueries({ queryKey: [ACCOUNT_SCOPE] });
}

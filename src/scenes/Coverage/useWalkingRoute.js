import polyline from "@mapbox/polyline";
import { useEffect, useState } from "react";

import { useApi, useStores } from "~/hooks/runtime";
import { useLocationProblem } from "~/hooks/storeState";

/**
 * Fetches a route for each new `request` object. Routes stay out of the query cache, which is
 * persisted, because they reveal where the user has been.
 *
 * @param {{ accessPointId: string } | null} request
 * @returns {{ isLoading: boolean, route?: object, errorCode?: string }} `route` is a RouteResult
 *   with its decoded `positions`. `errorCode` is an ApiError's code, "no_fix", or
 *   "no_location_access", in which case the request continues once access is granted.
 */
export function useWalkingRoute(request) {
  const api = useApi();
  const positionStore = useStores().position;
  const isBlocked = useLocationProblem() !== null;
  const [result, setResult] = useState({ request: null });

  useEffect(() => {
    if (!request || isBlocked) return undefined;
    const controller = new AbortController();
    const { signal } = controller;

    async function fetchRoute() {
      const from = await positionStore.getState().getCurrentPosition();
      if (!from) return { errorCode: "no_fix" };

      const route = await api.getRoute({ from, ...request }, { signal });
      const positions = polyline.decode(route.polyline).map(([lat, lng]) => ({ lat, lng }));
      return { route: { ...route, positions } };
    }

    fetchRoute()
      .catch((error) => ({ errorCode: error.code ?? "other" }))
      .then((outcome) => signal.aborted || setResult({ request, outcome }));
    return () => controller.abort();
  }, [api, isBlocked, positionStore, request]);

  if (request && isBlocked) return { isLoading: false, errorCode: "no_location_access" };
  if (result.request !== request) return { isLoading: request !== null };
  return { isLoading: false, ...result.outcome };
}

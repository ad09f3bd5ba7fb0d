import { useCallback, useState } from "react";
import { Keyboard } from "react-native";

import { useWalkingRoute } from "./useWalkingRoute";

const EMPTY_SELECTION = { group: null, accessPointId: null, routeRequest: null };

/**
 * What the sheet shows, in three levels: a `group` of access points at one location, one
 * `accessPoint`, and the route to it.
 */
export function useSelection(index, routeParams) {
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const { group, accessPointId, routeRequest } = selection;

  // Each navigation creates a new params object, so a repeated id opens the sheet again.
  const [appliedParams, setAppliedParams] = useState();
  if (routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    if (routeParams?.accessPointId) {
      setSelection({ ...EMPTY_SELECTION, accessPointId: routeParams.accessPointId });
    }
  }

  // An update of the list can remove the selected access point.
  const accessPoint = index.accessPointsById.get(accessPointId) ?? null;
  const routing = useWalkingRoute(accessPoint && routeRequest);

  const replaceSelection = useCallback((fields) => {
    Keyboard.dismiss();
    setSelection({ ...EMPTY_SELECTION, ...fields });
  }, []);

  return {
    group,
    accessPoint,
    routing,
    isOpen: group !== null || accessPoint !== null,
    replaceSelection,
    selectAccessPoint: useCallback(
      (id) => replaceSelection({ accessPointId: id }),
      [replaceSelection],
    ),
    selectGroupMember: (id) => replaceSelection({ group, accessPointId: id }),
    requestRoute: () => setSelection({ ...selection, routeRequest: { accessPointId } }),
    closeSheet: () => setSelection(EMPTY_SELECTION),
    closeTopLevel() {
      if (routing.route) replaceSelection({ group, accessPointId });
      else replaceSelection(accessPoint ? { group } : {});
    },
  };
}

import { useState } from "react";
import { shallow } from "zustand/shallow";

import { centerRegion, getInitialRegion, getRegionForPositions } from "~/lib/accessPoints/region";

const MIN_ROUTE_SPAN_METERS = 150;
const MIN_SAVED_SPAN_METERS = 900;

/**
 * Moves the camera to whatever becomes the subject: a route, a selection, the saved hotspots or
 * the first position fix. `region` is where the camera rests, and `targetRegion` where it was sent.
 */
export function useMapCamera({ index, position, search, selection, sheetHeight }) {
  const [initialRegion] = useState(() => getInitialRegion(index, position));
  const [targetRegion, showRegion] = useState(initialRegion);
  const [region, setRegion] = useState(initialRegion);

  const { route } = selection.routing;
  const selectedPosition = selection.accessPoint ?? selection.group?.[0];
  const subject = {
    route,
    selectedPosition,
    sheetHeight,
    isSavedOnly: search.isSavedOnly,
    hasPosition: position !== null,
  };
  const [previous, setPrevious] = useState({ hasPosition: subject.hasPosition });

  function findSubjectRegion() {
    if (route) return getRegionForPositions(route.positions, MIN_ROUTE_SPAN_METERS);
    if (selectedPosition) return centerRegion(region, selectedPosition);

    const { accessPoints } = search.filteredQuadtree;
    if (subject.isSavedOnly && !previous.isSavedOnly && accessPoints.length > 0) {
      return getRegionForPositions(accessPoints, MIN_SAVED_SPAN_METERS);
    }
    const isFirstFix = subject.hasPosition && !previous.hasPosition;
    return isFirstFix && targetRegion === initialRegion ? getInitialRegion(index, position) : null;
  }

  if (!shallow(subject, previous)) {
    setPrevious(subject);
    showRegion(findSubjectRegion() ?? targetRegion);
  }

  return { region, targetRegion, setRegion, showRegion };
}

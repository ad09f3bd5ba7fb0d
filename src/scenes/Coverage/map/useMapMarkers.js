import { useCallback, useMemo } from "react";
import { useWindowDimensions } from "react-native";

import { getBounds, getBoundsSize } from "~/lib/accessPoints/bounds";
import { getClusterRegion } from "~/lib/accessPoints/region";
import { getClusterOptions, selectViewportPoints } from "~/lib/accessPoints/viewport";

import { HotspotMarker } from "./HotspotMarker";

// Access points closer than this can still overlap at the maximum zoom, so they open as a list.
const MAX_GROUP_EXTENT_METERS = 20;

/** Returns the MapView props for the pins and clusters of `region`; none while `isHidden`. */
export function useMapMarkers({ quadtree, region, isHidden, replaceSelection, showRegion }) {
  const { width } = useWindowDimensions();

  const points = useMemo(
    () => (isHidden ? [] : selectViewportPoints(quadtree, region)),
    [isHidden, quadtree, region],
  );
  const clusterOptions = useMemo(() => getClusterOptions(region, width), [region, width]);

  const openMarker = useCallback(
    (accessPoints) => {
      const bounds = getBounds(accessPoints);
      if (accessPoints.length === 1) {
        replaceSelection({ accessPointId: accessPoints[0].id });
      } else if (getBoundsSize(bounds).extentMeters <= MAX_GROUP_EXTENT_METERS) {
        replaceSelection({ group: accessPoints });
      } else {
        showRegion(getClusterRegion(region, bounds));
      }
    },
    [region, replaceSelection, showRegion],
  );

  const renderMarker = useCallback(
    (members, position) => (
      <HotspotMarker
        key={members[0].id}
        points={members}
        position={position}
        onPress={openMarker}
      />
    ),
    [openMarker],
  );

  return { points, clusterOptions, renderMarker };
}

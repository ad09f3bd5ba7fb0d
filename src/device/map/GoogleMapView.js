import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import ClusteredMapView from "react-native-map-clustering";
import { PROVIDER_GOOGLE } from "react-native-maps";

import { preservePointOrder } from "./preservePointOrder";
import { toCoordinate } from "./toCoordinate";

// Android applies new padding by moving the camera, which cancels an animation that has started.
const CAMERA_DELAY_MS = 80;

// The library clusters the children that have a `coordinate` prop, and copies their props into
// the properties of its leaves.
function ClusterLeaf({ point, renderMarker }) {
  return renderMarker([point], point);
}

// If the camera stops while the library replaces its index, it renders clusters of the old index
// once more, and the new index throws for their ids. The region change then rebuilds them.
function getClusterPoints(clusterIndex, clusterId) {
  try {
    return clusterIndex.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.point);
  } catch {
    return null;
  }
}

// Android reports a negative span when the map shows the antimeridian.
function normalizeRegion({ longitudeDelta, ...region }) {
  return { ...region, longitudeDelta: longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360 };
}

function useOrderedPoints(points) {
  const [state, setState] = useState({ points, orderedPoints: points });
  if (state.points !== points) {
    setState({ points, orderedPoints: preservePointOrder(state.orderedPoints, points) });
  }
  return state.orderedPoints;
}

/** @param {import(".").MapViewProps} props */
export function GoogleMapView({
  targetRegion,
  isAnimated,
  padding,
  mapStyle,
  userPosition,
  points,
  clusterOptions,
  renderMarker,
  children,
  onLoad,
  onRegionChange,
  onPress,
}) {
  const mapRef = useRef(null);
  const superClusterRef = useRef(null);
  const [initialRegion] = useState(targetRegion);
  const [isReady, setIsReady] = useState(false);
  const orderedPoints = useOrderedPoints(points);

  useEffect(() => {
    if (!isReady || targetRegion === initialRegion) return undefined;
    const moveCamera = () => mapRef.current?.animateToRegion(targetRegion, isAnimated ? 400 : 0);
    const timer = setTimeout(moveCamera, CAMERA_DELAY_MS);
    return () => clearTimeout(timer);
  }, [initialRegion, isAnimated, isReady, targetRegion]);

  const mapChildren = useMemo(
    () => [
      orderedPoints.map((point) => (
        <ClusterLeaf
          key={point.id}
          coordinate={toCoordinate(point)}
          point={point}
          renderMarker={renderMarker}
        />
      )),
      children,
    ],
    [children, orderedPoints, renderMarker],
  );

  // A cluster's own point_count ignores aggregation, so its marker is rendered from its leaves.
  function renderCluster({ id, geometry }) {
    const [lng, lat] = geometry.coordinates;
    const clusterPoints = getClusterPoints(superClusterRef.current, id);
    return clusterPoints && renderMarker(clusterPoints, { lat, lng });
  }

  return (
    <ClusteredMapView
      {...clusterOptions}
      animationEnabled={false}
      spiralEnabled={false}
      renderCluster={renderCluster}
      superClusterRef={superClusterRef}
      mapRef={(map) => {
        mapRef.current = map;
      }}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      testID="coverage-map"
      customMapStyle={mapStyle}
      initialRegion={initialRegion}
      mapPadding={{ left: 0, right: 0, ...padding }}
      paddingAdjustmentBehavior="never"
      maxZoomLevel={20}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      showsUserLocation={userPosition !== null}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onLoad}
      onPress={onPress}
      onRegionChangeComplete={(region) => onRegionChange(normalizeRegion(region))}
    >
      {mapChildren}
    </ClusteredMapView>
  );
}

import { useEffect, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { fitCamera, getVisibleRegion, projectPosition, toScreenPoint } from "./camera";
import { clusterPoints } from "./clusterPoints";
import { ProjectionContext, UserLocationDot } from "./overlays";
import { StreetLayer } from "./StreetLayer";
import { useMapGestures } from "./useMapGestures";

const getStyleColor = (mapStyle, featureType, elementType = "geometry") =>
  mapStyle.find((rule) => rule.featureType === featureType && rule.elementType === elementType)
    .stylers[0].color;

/** @param {import("~/device/map").MapViewProps & { loadStreets: () => Promise<object[]> }} props */
export function MapSurface({
  targetRegion,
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
  loadStreets,
}) {
  const windowSize = useWindowDimensions();
  // Jest reports no layout: there the surface has the window's size and draws no streets.
  const [layout, setLayout] = useState(null);
  const { width, height } = layout ?? windowSize;
  const frame = useMemo(
    () => ({ width, top: padding.top, height: Math.max(1, height - padding.top - padding.bottom) }),
    [height, padding.bottom, padding.top, width],
  );

  const [camera, setCamera] = useState(() => fitCamera(targetRegion, frame));
  const [fittedRegion, setFittedRegion] = useState(targetRegion);
  if (fittedRegion !== targetRegion) {
    setFittedRegion(targetRegion);
    setCamera(fitCamera(targetRegion, frame));
  }

  const { gestureProps, isDragging } = useMapGestures({ setCamera, onPress });
  const clusters = useMemo(() => clusterPoints(points, clusterOptions), [clusterOptions, points]);

  useEffect(() => {
    onLoad();
  }, [onLoad]);

  useEffect(() => {
    if (!isDragging) onRegionChange(getVisibleRegion(camera, frame));
  }, [camera, frame, isDragging, onRegionChange]);

  function handleLayout({ nativeEvent }) {
    // A tab in the background has no size.
    if (nativeEvent.layout.width > 0) setLayout(nativeEvent.layout);
  }

  return (
    <View
      {...gestureProps}
      onLayout={handleLayout}
      style={[styles.surface, { backgroundColor: getStyleColor(mapStyle, "all") }]}
      testID="coverage-map"
    >
      <ProjectionContext
        value={(position) => toScreenPoint(projectPosition(position), camera, frame)}
      >
        {layout && (
          <StreetLayer
            loadStreets={loadStreets}
            camera={camera}
            frame={frame}
            surfaceHeight={height}
            roadColor={getStyleColor(mapStyle, "road")}
            labelColor={getStyleColor(mapStyle, "all", "labels.text.fill")}
          />
        )}
        {children}
        {userPosition && <UserLocationDot position={userPosition} />}
        {clusters.map((cluster) => renderMarker(cluster.points, cluster.position))}
      </ProjectionContext>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { position: "absolute", inset: 0, overflow: "hidden", userSelect: "none" },
});

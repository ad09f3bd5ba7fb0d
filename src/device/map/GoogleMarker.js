import { useEffect, useState } from "react";
import { View } from "react-native";
import { Marker } from "react-native-maps";

import { toCoordinate } from "./toCoordinate";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
// Google Maps redraws a tracked marker on every frame, and can leave an untracked one blank if it
// is drawn before its layout. Tracking therefore ends shortly after mounting.
const TRACKING_DURATION_MS = 500;

/** @param {import(".").MarkerProps} props */
export function GoogleMarker({ position, children, ...props }) {
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      {...props}
      accessibilityRole="button"
      anchor={CENTER_ANCHOR}
      coordinate={toCoordinate(position)}
      stopPropagation
      tracksViewChanges={isTracking}
    >
      {/* Android sizes the bitmap by the first native child, which must not be flattened. */}
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}

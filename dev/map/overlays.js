import { createContext, useContext } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";

/** Provides a function from a position to its `{ x, y }` on the map surface. */
export const ProjectionContext = createContext(null);

export function SurfaceMarker({ position, zIndex, ...props }) {
  const { x, y } = useContext(ProjectionContext)(position);
  return (
    <View style={[styles.anchor, { left: x, top: y, zIndex }]}>
      <Pressable {...props} accessibilityRole="button" style={styles.marker} />
    </View>
  );
}

export function SvgLayer(props) {
  return <Svg {...props} width="100%" height="100%" style={styles.layer} />;
}

export function SurfacePolyline({ positions, color, width, testID }) {
  const project = useContext(ProjectionContext);
  const points = positions.map(project).map(({ x, y }) => `${x},${y}`);
  return (
    <SvgLayer testID={testID}>
      <Polyline
        points={points.join(" ")}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </SvgLayer>
  );
}

export function UserLocationDot({ position }) {
  const { x, y } = useContext(ProjectionContext)(position);
  return (
    <SvgLayer>
      <Circle cx={x} cy={y} r={24} fill="#228be6" opacity={0.2} />
      <Circle cx={x} cy={y} r={8.5} fill="#228be6" stroke="#ffffff" strokeWidth={3} />
    </SvgLayer>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", alignItems: "center", justifyContent: "center" },
  marker: { position: "absolute" },
  layer: { position: "absolute", pointerEvents: "none" },
});

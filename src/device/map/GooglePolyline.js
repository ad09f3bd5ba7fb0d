import { Polyline } from "react-native-maps";

import { toCoordinate } from "./toCoordinate";

/** @param {import(".").PolylineProps} props */
export function GooglePolyline({ positions, color, width, ...props }) {
  return (
    <Polyline
      {...props}
      coordinates={positions.map(toCoordinate)}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
    />
  );
}

import { useContext, useEffect, useState } from "react";
import { G, Path } from "react-native-svg";

import { projectPosition } from "./camera";
import { ProjectionContext, SvgLayer } from "./overlays";

// Stroke widths at scale 1. A kind is hidden below its minScale.
const STREET_STYLES = [
  { kind: "path", width: 1.2, opacity: 0.55, minScale: 0.4 },
  { kind: "minor", width: 4, opacity: 1, minScale: 0.03 },
  { kind: "major", width: 8, opacity: 1, minScale: 0 },
];

/** Path data per kind, relative to `origin` because SVG renders with single precision. */
function createDrawing(streets) {
  const toPosition = ([lat, lng]) => ({ lat, lng });
  const origin = toPosition(streets[0].coordinates[0]);
  const offset = projectPosition(origin);
  const paths = { path: "", minor: "", major: "" };
  for (const { kind, coordinates } of streets) {
    const points = coordinates.map(toPosition).map(projectPosition);
    paths[kind] +=
      `M${points.map(({ x, y }) => `${(x - offset.x).toFixed(1)} ${(y - offset.y).toFixed(1)}`).join("L")}`;
  }
  return { origin, paths };
}

/** Throws while rendering if the streets cannot be loaded, which simulates a failing map. */
export function StreetLayer({ loadStreets, scale, color }) {
  const project = useContext(ProjectionContext);
  const [{ drawing, error }, setResult] = useState({});

  useEffect(() => {
    loadStreets().then(
      (streets) => setResult({ drawing: createDrawing(streets) }),
      (loadError) => setResult({ error: loadError }),
    );
  }, [loadStreets]);

  if (error) throw error;
  if (!drawing) return null;

  const { x, y } = project(drawing.origin);
  return (
    <SvgLayer testID="coverage-map-streets">
      <G
        transform={`translate(${x} ${y}) scale(${scale})`}
        fill="none"
        stroke={color}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {STREET_STYLES.filter(({ minScale }) => scale >= minScale).map(
          ({ kind, width, opacity }) => (
            <Path
              key={kind}
              d={drawing.paths[kind]}
              strokeOpacity={opacity}
              strokeWidth={width / scale ** 0.4}
            />
          ),
        )}
      </G>
    </SvgLayer>
  );
}

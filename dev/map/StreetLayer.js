import { memo, useEffect, useState } from "react";
import { G, Path, Text } from "react-native-svg";

import { FONT_FAMILIES } from "~/theme";

import { drawStreets, projectStreet } from "./drawStreets";
import { SvgLayer } from "./overlays";

// At scale 1.
const STROKE_WIDTHS = { path: 1, minor: 4.5, major: 8 };

/** Throws while rendering if the streets cannot be loaded, which simulates a failing map. */
export const StreetLayer = memo(function Streets({
  loadStreets,
  camera,
  frame,
  surfaceHeight,
  roadColor,
  labelColor,
}) {
  const [{ streets, error }, setResult] = useState({});

  useEffect(() => {
    loadStreets().then(
      (loadedStreets) => setResult({ streets: loadedStreets.map(projectStreet) }),
      (loadError) => setResult({ error: loadError }),
    );
  }, [loadStreets]);

  if (error) throw error;
  if (!streets) return null;

  const { paths, labels } = drawStreets(streets, camera, frame, surfaceHeight);
  return (
    <SvgLayer testID="coverage-map-streets">
      <G fill="none" stroke={roadColor} strokeLinecap="square" strokeLinejoin="bevel">
        {Object.entries(paths).map(([kind, pathData]) => (
          <Path key={kind} d={pathData} strokeWidth={STROKE_WIDTHS[kind] * camera.scale ** 0.6} />
        ))}
      </G>
      <G fill={labelColor} fontFamily={FONT_FAMILIES.regular} fontSize={10}>
        {labels.map(({ name, x, y, angle }) => (
          <Text
            key={name}
            dy={3.5}
            textAnchor="middle"
            transform={`translate(${x} ${y}) rotate(${angle})`}
          >
            {name}
          </Text>
        ))}
        <Text x={8} y={frame.top + frame.height - 8}>
          © OpenStreetMap contributors
        </Text>
      </G>
    </SvgLayer>
  );
});

import Svg, { G, Rect } from "react-native-svg";

import { useTheme } from "~/theme";

const VIEW_BOX_HEIGHT = 172;
const BUILDING_WIDTH = 48;
const BUILDING_SPACING = 52;
const FLOOR_HEIGHT = 22;
const BUILDING_HEIGHTS = [92, 140, 110, 170, 84, 128, 156, 100, 118];

function Building({ index }) {
  const { colors } = useTheme();
  const height = BUILDING_HEIGHTS[index % BUILDING_HEIGHTS.length];
  const windowCount = 2 * Math.floor((height - 10) / FLOOR_HEIGHT);
  const isWindowLit = (windowIndex) => (windowIndex * (windowIndex + 3) + index * 7) % 11 < 2;

  return (
    <G transform={`translate(${index * BUILDING_SPACING} ${VIEW_BOX_HEIGHT - height})`}>
      <Rect
        width={BUILDING_WIDTH}
        height={height + 8}
        rx={5}
        fill={index % 2 === 0 ? colors.building : colors.buildingVariant}
      />
      {Array.from({ length: windowCount }, (_, windowIndex) => (
        <Rect
          key={windowIndex}
          x={11 + (windowIndex % 2) * 17}
          y={14 + Math.floor(windowIndex / 2) * FLOOR_HEIGHT}
          width={9}
          height={11}
          rx={2.5}
          fill={isWindowLit(windowIndex) ? colors.accent : colors.unlitWindow}
        />
      ))}
    </G>
  );
}

export function Skyline({ width, height }) {
  const viewBoxWidth = (width * VIEW_BOX_HEIGHT) / height;
  const buildingCount = Math.ceil(viewBoxWidth / BUILDING_SPACING) + 1;

  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`8 0 ${viewBoxWidth} ${VIEW_BOX_HEIGHT}`}
    >
      {Array.from({ length: buildingCount }, (_, index) => (
        <Building key={index} index={index} />
      ))}
    </Svg>
  );
}

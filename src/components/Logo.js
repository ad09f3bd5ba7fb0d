import Svg, { Circle, G, Path } from "react-native-svg";

import { useTheme } from "~/theme";

/** The mark of assets/logo.svg, for use on the header colour. */
export function Logo({ size }) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <G
        fill="none"
        stroke={colors.onHeader}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M5 19 24 6l19 13" />
        <Path d="M11.5 28a18 18 0 0 1 25 0" />
        <Path d="M17.5 34.5a9.5 9.5 0 0 1 13 0" />
      </G>
      <Circle cx={24} cy={41} r={3} fill={colors.accent} />
    </Svg>
  );
}

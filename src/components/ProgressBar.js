import { View } from "react-native";

import { defineStyles, RADII, useTheme } from "~/theme";

/** @param {{ percent: number, label: string, color?: import("~/theme/colors").ColorName }} props */
export function ProgressBar({ percent, label, color = "primary" }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        testID="common-progress-fill"
        style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  track: {
    alignSelf: "stretch",
    height: 10,
    backgroundColor: colors.surfaceVariant,
    borderRadius: RADII.pill,
    overflow: "hidden",
  },
  fill: { height: "100%", borderRadius: RADII.pill },
}));

import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { defineStyles } from "~/theme";

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: "900ms",
  animationDirection: "alternate",
  animationIterationCount: "infinite",
};

/** Groups `SkeletonBlock`s into one pulsing element that screen readers call "Loading". */
export function Skeleton({ children, style }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={t("common.loading")}
      style={[style, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}

/** @param {{ width?: number | string, height?: number, radius?: number }} props */
export function SkeletonBlock({ width = "100%", height = 14, radius = 7 }) {
  const styles = useStyles();

  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

/** The skeleton of `rowCount` list rows that have an icon badge, a title and a subtitle. */
export function SkeletonRows({ rowCount, badgeSize = 40 }) {
  const styles = useStyles();

  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={badgeSize} height={badgeSize} radius={badgeSize / 2} />
          <View style={styles.rowText}>
            <SkeletonBlock width="70%" />
            <SkeletonBlock width="45%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  block: { backgroundColor: colors.outlineVariant },
  row: { flexDirection: "row", alignItems: "center", gap: 14, padding: 16 },
  rowText: { flex: 1, gap: 8 },
}));

import { View } from "react-native";

import { Text } from "~/components/Text";
import { defineStyles, RADII } from "~/theme";

export function ClusterBadge({ accessPointCount }) {
  const styles = useStyles();
  const digitCount = String(accessPointCount).length;
  const size = 32 + 4 * digitCount;

  return (
    <View>
      <View style={styles.outerRing} />
      <View style={[styles.badge, { width: size, height: size }]}>
        <Text
          variant={digitCount > 4 ? "caption" : "label"}
          weight="bold"
          color="inverseOnSurface"
          allowFontScaling={false}
        >
          {accessPointCount}
        </Text>
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  outerRing: {
    position: "absolute",
    inset: 0,
    backgroundColor: colors.inverseSurface,
    borderRadius: RADII.pill,
    opacity: 0.18,
  },
  badge: {
    alignItems: "center",
    justifyContent: "center",
    margin: 6,
    backgroundColor: colors.inverseSurface,
    borderRadius: RADII.pill,
  },
}));

import { View } from "react-native";

import { defineStyles, RADII, TONES, useTheme } from "~/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";

/** @param {{ label: string, icon: string, tone?: import("~/theme/colors").Tone }} props */
export function StatusChip({ label, icon, tone = "neutral" }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={15} color={foreground} />
      <Text variant="caption" weight="semibold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = defineStyles(() => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
}));

import { View } from "react-native";

import { defineStyles, RADII, SHADOWS } from "~/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

/** @param {{ message: string, type?: "normal" | "success" }} props */
export function Toast({ message, type }) {
  const styles = useStyles();
  const icon = type === "success" ? "check-circle" : "information";
  useAnnouncement(message);

  return (
    <View style={styles.toast}>
      <Icon name={icon} size={20} color="inverseOnSurface" />
      <Text variant="label" color="inverseOnSurface" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    maxWidth: "90%",
    marginVertical: 6,
    paddingHorizontal: 18,
    paddingVertical: 14,
    backgroundColor: colors.inverseSurface,
    borderRadius: RADII.button,
    boxShadow: SHADOWS.floating,
  },
  message: { flexShrink: 1 },
}));

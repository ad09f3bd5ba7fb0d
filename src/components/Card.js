import { View } from "react-native";

import { defineStyles, RADII, SHADOWS } from "~/theme";

/** @param {import("react-native").ViewProps & { isPadded?: boolean }} props */
export function Card({ isPadded = true, style, ...props }) {
  const styles = useStyles();

  return <View style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

const useStyles = defineStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card,
    overflow: "hidden",
  },
  padded: { padding: 16 },
}));

import { View } from "react-native";

import { defineStyles, RADII } from "~/theme";

const RING_DIAMETERS = [160, 260, 370];

/** Draws concentric rings behind `children`. The rings overflow, so an ancestor must clip them. */
export function SignalRings({ children }) {
  const styles = useStyles();

  return (
    <View style={styles.center}>
      {RING_DIAMETERS.map((diameter) => (
        <View key={diameter} style={[styles.ring, { width: diameter, height: diameter }]} />
      ))}
      {children}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  center: { alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", backgroundColor: colors.headerOverlay, borderRadius: RADII.pill },
}));

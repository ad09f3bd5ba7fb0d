import { View } from "react-native";

import { Icon } from "~/components/Icon";
import { defineStyles, MIN_TOUCH_SIZE, SHADOWS } from "~/theme";

import { LIKELIHOOD_ICONS } from "../likelihoodIcons";

// The marker's bitmap is clipped to its frame, so the frame includes the shadow.
const SHADOW_MARGIN = 7;

export function Pin({ likelihood, isSelected = false }) {
  const styles = useStyles();
  const size = isSelected ? MIN_TOUCH_SIZE : MIN_TOUCH_SIZE - 2 * SHADOW_MARGIN;
  const isFilled = isSelected || likelihood === "high";

  return (
    <View
      style={[
        styles.pin,
        isFilled && styles.filledPin,
        { width: size, height: size, borderRadius: size / 2 },
      ]}
    >
      <Icon
        name={LIKELIHOOD_ICONS[likelihood]}
        size={isSelected ? 26 : 18}
        color={isFilled ? "onPrimary" : "primary"}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  pin: {
    alignItems: "center",
    justifyContent: "center",
    margin: SHADOW_MARGIN,
    backgroundColor: colors.surface,
    borderColor: colors.primary,
    borderWidth: 2,
    boxShadow: SHADOWS.pin,
  },
  filledPin: { backgroundColor: colors.primary, borderColor: colors.surface },
}));

import { TouchableRipple } from "react-native-paper";

import { defineStyles, MIN_TOUCH_SIZE } from "~/theme";

import { Icon } from "./Icon";

/**
 * @param {{
 *   icon: string,
 *   label: string,
 *   onPress: () => void,
 *   color?: import("~/theme/colors").ColorName,
 *   style?: import("react-native").ViewStyle,
 * }} props `label` is read by screen readers only.
 */
export function IconButton({ icon, label, onPress, color = "onSurfaceVariant", style, ...props }) {
  const styles = useStyles();

  return (
    <TouchableRipple
      accessibilityRole="button"
      accessibilityLabel={label}
      borderless
      onPress={() => onPress()}
      style={[styles.button, style]}
      {...props}
    >
      <Icon name={icon} color={color} />
    </TouchableRipple>
  );
}

const useStyles = defineStyles(() => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
}));

import { ActivityIndicator, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { defineStyles, MIN_TOUCH_SIZE, RADII, useTheme } from "~/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";

/**
 * Unlike Paper's Button, wraps its label at large font scales.
 *
 * @param {{
 *   label: string,
 *   onPress: () => void,
 *   variant?: "filled" | "tonal" | "text",
 *   color?: import("~/theme/colors").ColorName,
 *   icon?: string,
 *   isCompact?: boolean,
 *   isLoading?: boolean,
 *   isDisabled?: boolean,
 *   accessibilityLabel?: string,
 *   style?: import("react-native").ViewStyle,
 * }} props
 */
export function Button({
  label,
  onPress,
  variant = "filled",
  color = variant === "filled" ? "onPrimary" : "primary",
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentColor = isDisabled ? "onSurfaceVariant" : color;

  return (
    <TouchableRipple
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      borderless
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
      {...props}
    >
      <View style={[styles.content, isCompact && styles.compactContent]}>
        {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
        {icon && !isLoading && <Icon name={icon} size={20} color={contentColor} />}
        <Text
          variant={isCompact ? "label" : "title"}
          color={contentColor}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  button: { borderRadius: RADII.button },
  filled: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  disabled: { backgroundColor: colors.outlineVariant },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  compactContent: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
}));

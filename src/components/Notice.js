import { View } from "react-native";

import { defineStyles, RADII, TONES, useTheme } from "~/theme";

import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";
import { useIsNarrowLayout } from "./useIsNarrowLayout";

const DEFAULT_ICONS = {
  primary: "information-outline",
  neutral: "information-outline",
  success: "check-circle-outline",
  warning: "alert-outline",
  error: "alert-circle-outline",
};

/**
 * A tinted banner. Errors are announced to screen readers by default.
 *
 * @param {{
 *   tone?: import("~/theme/colors").Tone,
 *   icon?: string,
 *   title?: string,
 *   message?: string,
 *   action?: { label: string, onPress: () => void },
 *   isAnnounced?: boolean,
 *   style?: import("react-native").ViewStyle,
 * }} props
 */
export function Notice({
  tone = "primary",
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
  isAnnounced = tone === "error",
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const { foreground, background } = TONES[tone];
  useAnnouncement(isAnnounced && (title ?? message));

  const actionButton = action && (
    <Button
      variant="text"
      isCompact
      color={foreground}
      style={isNarrow ? styles.stackedAction : styles.action}
      {...action}
    />
  );

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]} {...props}>
      <Icon name={icon} size={22} color={foreground} />
      <View style={styles.text}>
        {title && (
          <Text variant="label" weight="bold" color={foreground}>
            {title}
          </Text>
        )}
        {message && (
          <Text variant="secondary" color={foreground}>
            {message}
          </Text>
        )}
        {isNarrow && actionButton}
      </View>
      {!isNarrow && actionButton}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 13,
    borderRadius: RADII.notice,
  },
  text: { flex: 1 },
  action: { marginVertical: -10, marginLeft: -10, marginRight: -12 },
  stackedAction: { alignSelf: "flex-start", marginTop: 8, backgroundColor: colors.surface },
}));

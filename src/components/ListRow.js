import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { defineStyles, MIN_TOUCH_SIZE } from "~/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { useIsNarrowLayout } from "./useIsNarrowLayout";

/**
 * With `onPress` the whole row is a button, and shows a chevron unless it has `trailing`.
 * In a narrow layout `trailing` moves below the text.
 *
 * @param {{
 *   title: string,
 *   subtitle?: string,
 *   titleColor?: import("~/theme/colors").ColorName,
 *   leading?: import("react").ReactNode,
 *   trailing?: import("react").ReactNode,
 *   children?: import("react").ReactNode,
 *   onPress?: () => void,
 *   hasChevron?: boolean,
 *   accessibilityLabel?: string,
 *   style?: import("react-native").ViewStyle,
 * }} props `children` are rendered below the subtitle.
 */
export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  children,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  accessibilityLabel = [title, subtitle].filter(Boolean).join(", "),
  style,
  ...props
}) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();

  const content = (
    <View style={[styles.row, Boolean(subtitle) && styles.twoLineRow, style]}>
      {leading}
      <View style={styles.text}>
        <Text variant="title" color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
        {children}
        {isNarrow && trailing && (
          <View testID="common-row-stacked-trailing" style={styles.stackedTrailing}>
            {trailing}
          </View>
        )}
      </View>
      {!isNarrow && trailing}
      {hasChevron && <Icon name="chevron-right" size={22} color="onSurfaceVariant" />}
    </View>
  );

  if (!onPress) return <View {...props}>{content}</View>;

  return (
    <TouchableRipple
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      {...props}
    >
      {content}
    </TouchableRipple>
  );
}

const useStyles = defineStyles(() => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  twoLineRow: { paddingVertical: 14 },
  text: { flex: 1 },
  stackedTrailing: { alignItems: "flex-start", marginTop: 6 },
}));

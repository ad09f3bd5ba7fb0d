import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { defineStyles, FONT_FAMILIES, RADII, SHADOWS, useTheme } from "~/theme";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

const MAX_QUERY_LENGTH = 100;

/**
 * @param {import("react-native").TextInputProps & {
 *   label: string,
 *   trailing?: import("react").ReactNode,
 * }} props `label` is the placeholder and the accessibility label.
 */
export function SearchField({ label, value, onChangeText, trailing, style, ...inputProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        accessibilityLabel={label}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={onChangeText}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        returnKeyType="search"
        style={styles.input}
        value={value}
        {...inputProps}
      />
      {value !== "" && (
        <IconButton icon="close" label={t("common.clearSearch")} onPress={() => onChangeText("")} />
      )}
      {trailing}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 16,
    paddingRight: 4,
    backgroundColor: colors.surface,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: 12,
    color: colors.onSurface,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));

import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "~/components/Icon";
import { Text } from "~/components/Text";
import { defineStyles, MIN_TOUCH_SIZE, RADII, SHADOWS } from "~/theme";

function FilterChip({ icon, label, isChecked, onChange, style }) {
  const styles = useStyles();
  const color = isChecked ? "onPrimary" : "onSurface";

  return (
    <Pressable
      accessibilityRole="checkbox"
      accessibilityLabel={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
    >
      <View style={[styles.chip, isChecked && styles.checkedChip, style]}>
        <Icon name={isChecked ? "check" : icon} size={17} color={color} />
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

export function FilterChips({ search, chipStyle }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <FilterChip
        icon="wifi"
        label={t("coverage.likelihood.high")}
        isChecked={search.isHighOnly}
        onChange={search.setIsHighOnly}
        style={chipStyle}
      />
      <FilterChip
        icon="star-outline"
        label={t("coverage.search.saved")}
        isChecked={search.isSavedOnly}
        onChange={search.setIsSavedOnly}
        style={chipStyle}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 8,
    marginBottom: -6,
    pointerEvents: "box-none",
  },
  touchTarget: { justifyContent: "center", minHeight: MIN_TOUCH_SIZE, paddingVertical: 4 },
  pressed: { opacity: 0.7 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: 12,
    paddingRight: 14,
    paddingVertical: 7,
    backgroundColor: colors.surface,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.card,
  },
  checkedChip: { backgroundColor: colors.primary },
}));

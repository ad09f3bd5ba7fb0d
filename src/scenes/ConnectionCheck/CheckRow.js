import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Button } from "~/components/Button";
import { Icon } from "~/components/Icon";
import { Text } from "~/components/Text";
import { defineStyles, useTheme } from "~/theme";

const STATUS_ICONS = {
  passed: { name: "check-circle", color: "success" },
  failed: { name: "alert-circle", color: "error" },
  unknown: { name: "help-circle-outline", color: "onSurfaceVariant" },
};

export function CheckRow({ check, onRemedy }) {
  const { t } = useTranslation("translation", { keyPrefix: "connectionCheck" });
  const styles = useStyles();
  const { colors } = useTheme();
  const { name, status, title, findingText, remedy } = check;

  return (
    <View testID={`connection-check-${name}`} style={styles.row}>
      <View accessible accessibilityLabel={t("reportLine", check)} style={styles.result}>
        <View style={styles.icon}>
          {status === "checking" ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon {...STATUS_ICONS[status]} />
          )}
        </View>
        <View style={[styles.text, status !== "failed" && styles.singleLine]}>
          <Text variant="title">{title}</Text>
          <Text variant="secondary" color={status === "failed" ? "error" : "onSurfaceVariant"}>
            {findingText}
          </Text>
        </View>
      </View>
      {remedy && (
        <Button
          variant="tonal"
          isCompact
          label={t(`remedies.${remedy}`)}
          onPress={onRemedy}
          style={styles.remedy}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(() => ({
  row: { paddingHorizontal: 16, paddingVertical: 11 },
  result: { flexDirection: "row", alignItems: "center", gap: 14 },
  icon: { width: 24 },
  text: { flex: 1 },
  singleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
  remedy: { alignSelf: "flex-start", marginLeft: 38, marginTop: 8, marginBottom: 4 },
}));

import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "~/components/IconButton";
import { Text } from "~/components/Text";
import { useAnnouncement } from "~/components/useAnnouncement";
import { useIsNarrowLayout } from "~/components/useIsNarrowLayout";
import { defineStyles } from "~/theme";

/** Announces `title`, which is also displayed unless `children` replace it. */
export function SheetHeader({ title, subtitle, action, closeLabel, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  useAnnouncement(title);

  return (
    <View style={styles.header}>
      <View style={styles.text}>
        {children ?? (
          <Text variant={isNarrow ? "title" : "header"} weight="bold" accessibilityRole="header">
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="secondary" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
      </View>
      {action}
      <IconButton
        icon="close"
        label={closeLabel ?? t("common.close")}
        onPress={onClose}
        style={styles.closeButton}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  header: { flexDirection: "row", alignItems: "flex-start", gap: 4, paddingTop: 4 },
  text: { flex: 1, alignSelf: "center", gap: 2 },
  closeButton: {
    marginRight: -4,
    backgroundColor: colors.surfaceVariant,
    borderColor: colors.surface,
    borderWidth: 4,
  },
}));

import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Modal, Portal } from "react-native-paper";

import { defineStyles, RADII } from "~/theme";

import { Button } from "./Button";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

/**
 * Asks before a destructive action.
 *
 * @param {{
 *   isVisible: boolean,
 *   title: string,
 *   message: string,
 *   confirmLabel: string,
 *   cancelLabel?: string,
 *   onConfirm: () => void,
 *   onCancel: () => void,
 *   children?: import("react").ReactNode,
 * }} props
 */
export function ConfirmationDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(isVisible && title);

  if (!isVisible) return null;

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onCancel}
        overlayAccessibilityLabel={t("common.close")}
        style={styles.overlay}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="header" weight="bold" accessibilityRole="header">
            {title}
          </Text>
          <Text color="onSurfaceVariant">{message}</Text>
          {children}
        </ScrollView>
        <View testID="common-dialog-actions" style={styles.actions}>
          <Button
            variant="text"
            isCompact
            label={cancelLabel ?? t("common.cancel")}
            onPress={onCancel}
          />
          <Button
            variant="text"
            isCompact
            color="error"
            label={confirmLabel}
            onPress={onConfirm}
            style={styles.confirmButton}
          />
        </View>
      </Modal>
    </Portal>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  overlay: { alignItems: "center", padding: 20 },
  dialog: {
    width: "100%",
    maxWidth: 400,
    maxHeight: "100%",
    backgroundColor: colors.surface,
    borderRadius: RADII.sheet,
  },
  content: { gap: 10, padding: 24, paddingBottom: 8 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: 8,
    padding: 20,
    paddingTop: 10,
  },
  confirmButton: { backgroundColor: colors.errorContainer },
}));

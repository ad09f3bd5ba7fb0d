import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { ConfirmationDialog } from "~/components/ConfirmationDialog";

/** Asks before the user leaves the screen while `hasUnsentText` is true. */
export function DiscardDialog({ hasUnsentText }) {
  const { t } = useTranslation("translation", { keyPrefix: "contact.discard" });
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsentText, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function discardMessage() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmationDialog
      isVisible={blockedAction !== null}
      title={t("title")}
      message={t("message")}
      confirmLabel={t("confirm")}
      cancelLabel={t("cancel")}
      onConfirm={discardMessage}
      onCancel={() => setBlockedAction(null)}
    />
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "react-native-toast-notifications";

import { ConfirmationDialog } from "~/components/ConfirmationDialog";
import { Icon } from "~/components/Icon";
import { ListRow } from "~/components/ListRow";
import { NumberedSteps } from "~/components/NumberedSteps";
import { useServices } from "~/hooks/runtime";
import { useDeviceSetup } from "~/hooks/storeState";
import { useSetupLabels } from "~/hooks/useSetupLabels";
import { defineStyles } from "~/theme";

export function RemoveProfileRow() {
  const { t } = useTranslation("translation", { keyPrefix: "account.remove" });
  const styles = useStyles();
  const toast = useToast();
  const labels = useSetupLabels();
  const { profileInstaller, deviceInfo } = useServices();
  const { markRemoved } = useDeviceSetup();
  const [isConfirming, setIsConfirming] = useState(false);
  const { platform } = deviceInfo;

  async function removeProfile() {
    setIsConfirming(false);
    try {
      await profileInstaller.remove();
    } catch {
      toast.show(t("failed"));
      return;
    }
    markRemoved();
    toast.show(t("done"), { type: "success" });
  }

  return (
    <>
      <ListRow
        leading={<Icon name="wifi-remove" />}
        title={t("action")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationDialog
        isVisible={isConfirming}
        title={t("title")}
        message={t(`${platform}.message`, labels)}
        confirmLabel={t(`${platform}.confirm`)}
        onConfirm={removeProfile}
        onCancel={() => setIsConfirming(false)}
      >
        {platform === "ios" && (
          <NumberedSteps steps={t("ios.steps", { returnObjects: true })} style={styles.steps} />
        )}
      </ConfirmationDialog>
    </>
  );
}

const useStyles = defineStyles(() => ({
  steps: { marginHorizontal: -16, boxShadow: "none" },
}));

import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationDialog } from "~/components/ConfirmationDialog";
import { Icon } from "~/components/Icon";
import { ListRow } from "~/components/ListRow";
import { useDeviceSetup } from "~/hooks/storeState";
import { useSetupLabels } from "~/hooks/useSetupLabels";

import { useSignOut } from "./useSignOut";

export function SignOutRow() {
  const { t } = useTranslation("translation", { keyPrefix: "account.signOut" });
  const labels = useSetupLabels();
  const { installedProfile } = useDeviceSetup();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        leading={<Icon name="logout" color="error" />}
        title={t("action")}
        titleColor="error"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationDialog
        isVisible={isConfirming}
        title={t("title")}
        message={t(installedProfile ? "message" : "messageWithoutProfile", labels)}
        confirmLabel={t("action")}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

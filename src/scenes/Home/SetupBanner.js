import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Notice } from "~/components/Notice";
import { useDeviceSetup } from "~/hooks/storeState";

export function SetupBanner() {
  const { t } = useTranslation("translation", { keyPrefix: "home.banner" });
  const navigation = useNavigation();
  const { setupState, updateReason } = useDeviceSetup();
  if (setupState === "configured") return null;

  const isUpdate = setupState === "needs_update";
  return (
    <Notice
      tone="warning"
      icon={isUpdate ? "key-alert-outline" : "wifi-cog"}
      title={t(`${setupState}.title`)}
      message={t(isUpdate ? `updateReasons.${updateReason}` : `${setupState}.message`)}
      action={{
        label: t(`${setupState}.action`),
        onPress: () => navigation.navigate("SetupWizard"),
      }}
    />
  );
}

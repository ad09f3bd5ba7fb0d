import { useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Card } from "~/components/Card";
import { Intro } from "~/components/Intro";
import { Notice } from "~/components/Notice";
import { NumberedSteps } from "~/components/NumberedSteps";
import { PasswordField } from "~/containers/PasswordField";
import { useServices } from "~/hooks/runtime";
import { useSetupLabels } from "~/hooks/useSetupLabels";

import { ProfileRequestScreen } from "./ProfileRequestScreen";

const ACTION_ICONS = { android: "wifi-plus", ios: "download" };

export function InstallInstructions({ wizard, request }) {
  const { t } = useTranslation();
  const labels = useSetupLabels();
  const { platform } = useServices().deviceInfo;
  const hasChangedPassword = useRoute().params?.hasChangedPassword ?? false;

  return (
    <ProfileRequestScreen
      wizard={wizard}
      request={request}
      action={{ icon: ACTION_ICONS[platform], label: t(`setup.install.${platform}.action`) }}
    >
      {hasChangedPassword && (
        <Notice
          tone="success"
          isAnnounced
          title={t("setup.install.passwordChangedTitle")}
          message={t("setup.install.passwordChangedMessage")}
        />
      )}
      <Intro
        icon={hasChangedPassword || request.isPasswordNeeded ? undefined : "cellphone-cog"}
        title={t(wizard.mode === "reinstall" ? "setup.install.updateTitle" : "setup.install.title")}
        message={t("setup.install.message", labels)}
      />
      {request.isPasswordNeeded && (
        <Card>
          <PasswordField
            form={request.form}
            name="password"
            label={t("common.password")}
            hint={t("setup.credentials.passwordHint")}
            returnKeyType="go"
            onSubmitEditing={request.submitForm}
          />
        </Card>
      )}
      <NumberedSteps steps={t(`setup.install.${platform}.steps`, { returnObjects: true })} />
      <Notice
        tone="success"
        icon="shield-check-outline"
        message={t("setup.install.security", labels)}
      />
    </ProfileRequestScreen>
  );
}

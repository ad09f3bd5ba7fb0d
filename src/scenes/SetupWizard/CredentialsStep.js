import { useTranslation } from "react-i18next";

import { Intro } from "~/components/Intro";
import { PasswordField } from "~/containers/PasswordField";
import { TextField } from "~/containers/TextField";
import { useSetupLabels } from "~/hooks/useSetupLabels";

import { ProfileRequestScreen } from "./ProfileRequestScreen";
import { useProfileRequest } from "./useProfileRequest";

export function CredentialsStep({ wizard }) {
  const { t } = useTranslation();
  const labels = useSetupLabels();
  const request = useProfileRequest(wizard.goToNextStep);

  return (
    <ProfileRequestScreen
      wizard={wizard}
      request={request}
      variant="form"
      action={{ label: t("common.continue") }}
    >
      <Intro
        icon="account-key-outline"
        title={t("setup.credentials.title")}
        message={t("setup.credentials.message", labels)}
      />
      <TextField form={request.form} name="username" label={t("common.username")} readOnly />
      <PasswordField
        form={request.form}
        name="password"
        label={t("common.password")}
        hint={request.isPasswordNeeded ? t("setup.credentials.passwordHint") : undefined}
        returnKeyType="go"
        onSubmitEditing={request.submitForm}
      />
    </ProfileRequestScreen>
  );
}

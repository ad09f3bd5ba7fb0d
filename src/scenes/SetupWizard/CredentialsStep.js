import { useTranslation } from "react-i18next";

import { Card } from "~/components/Card";
import { Intro } from "~/components/Intro";
import { PasswordField } from "~/containers/PasswordField";
import { TextField } from "~/containers/TextField";
import { useSetupLabels } from "~/hooks/useSetupLabels";
import { defineStyles } from "~/theme";

import { ProfileRequestScreen } from "./ProfileRequestScreen";
import { useProfileRequest } from "./useProfileRequest";

export function CredentialsStep({ wizard }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const labels = useSetupLabels();
  const request = useProfileRequest(wizard.goToNextStep);

  return (
    <ProfileRequestScreen
      wizard={wizard}
      request={request}
      action={{ label: t("common.continue") }}
    >
      <Intro
        icon="account-key-outline"
        title={t("setup.credentials.title")}
        message={t("setup.credentials.message", labels)}
      />
      <Card style={styles.fields}>
        <TextField form={request.form} name="username" label={t("common.username")} readOnly />
        <PasswordField
          form={request.form}
          name="password"
          label={t("common.password")}
          hint={request.isPasswordNeeded ? t("setup.credentials.passwordHint") : undefined}
          returnKeyType="go"
          onSubmitEditing={request.submitForm}
        />
      </Card>
    </ProfileRequestScreen>
  );
}

const useStyles = defineStyles(() => ({
  fields: { gap: 12 },
}));

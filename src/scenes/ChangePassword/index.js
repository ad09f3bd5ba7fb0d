import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/Button";
import { Header } from "~/components/Header";
import { Screen } from "~/components/Screen";
import { Text } from "~/components/Text";
import { PasswordField } from "~/containers/PasswordField";
import { PasswordLockNotice } from "~/containers/PasswordLockNotice";
import { usePasswordSubmission } from "~/hooks/usePasswordSubmission";
import { validateNewPassword, validatePasswordConfirmation } from "~/lib/validation";

import { ErrorNotice } from "./ErrorNotice";
import { PasswordRules } from "./PasswordRules";
import { useChangePassword } from "./useChangePassword";

export function ChangePasswordScene({ navigation }) {
  const { t } = useTranslation("translation", { keyPrefix: "changePassword" });
  const form = useForm({
    mode: "onTouched",
    defaultValues: { currentPassword: "", newPassword: "", confirmation: "" },
  });
  const { submitForm, isSubmitting, isLocked, error } = usePasswordSubmission(
    form,
    "currentPassword",
    useChangePassword(),
  );

  return (
    <Screen
      variant="form"
      header={<Header title={t("header")} onBack={navigation.goBack} />}
      footerNotice={isLocked ? <PasswordLockNotice /> : error && <ErrorNotice error={error} />}
      footer={
        <Button
          label={t("submit")}
          isLoading={isSubmitting}
          isDisabled={isLocked}
          onPress={submitForm}
        />
      }
    >
      <Text color="onSurfaceVariant">{t("message")}</Text>
      <PasswordField
        form={form}
        name="currentPassword"
        label={t("currentPassword")}
        readOnly={isLocked}
        nextFieldName="newPassword"
      />
      <PasswordField
        isNew
        form={form}
        name="newPassword"
        label={t("newPassword")}
        readOnly={isLocked}
        validate={validateNewPassword}
        nextFieldName="confirmation"
      />
      <PasswordRules form={form} />
      <PasswordField
        isNew
        form={form}
        name="confirmation"
        label={t("confirmation")}
        readOnly={isLocked}
        validate={validatePasswordConfirmation}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}

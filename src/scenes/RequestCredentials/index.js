import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/Button";
import { Header } from "~/components/Header";
import { Intro } from "~/components/Intro";
import { Notice } from "~/components/Notice";
import { Screen } from "~/components/Screen";
import { EMAIL_INPUT_PROPS, TextField } from "~/containers/TextField";
import { useApi } from "~/hooks/runtime";
import { useSubmission } from "~/hooks/useSubmission";
import { getErrorMessage } from "~/i18n/getErrorMessage";
import { validateEmail, validateIdentifier } from "~/lib/validation";

import { ConsentField } from "./ConsentField";

export function RequestCredentialsScene({ navigation }) {
  const { t } = useTranslation("translation", { keyPrefix: "onboarding.requestCredentials" });
  const api = useApi();
  const form = useForm({
    mode: "onTouched",
    defaultValues: { customerRef: "", email: "", consent: false },
  });

  async function requestCredentials({ customerRef, email, consent }) {
    try {
      await api.requestCredentials({
        customerRef: customerRef.trim(),
        email: email.trim(),
        consent,
      });
    } catch (requestError) {
      // The daily limit gets the same neutral reply as an accepted request.
      if (requestError.code !== "credential_request_limit") throw requestError;
    }
    if (navigation.isFocused()) navigation.popTo("Welcome", { hasRequestedCredentials: true });
  }

  const { submitForm, isSubmitting, error } = useSubmission(form, requestCredentials);

  return (
    <Screen
      variant="form"
      header={<Header title={t("header")} onBack={navigation.goBack} />}
      footerNotice={error && <Notice tone="error" title={getErrorMessage(error)} />}
      footer={<Button label={t("submit")} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <Intro icon="email-fast-outline" title={t("title")} message={t("message")} />
      <TextField
        form={form}
        name="customerRef"
        label={t("customerRef")}
        hint={t("customerRefHint")}
        validate={validateIdentifier}
        autoCapitalize="characters"
        autoComplete="off"
        nextFieldName="email"
      />
      <TextField
        form={form}
        name="email"
        label={t("email")}
        hint={t("emailHint")}
        validate={validateEmail}
        returnKeyType="done"
        {...EMAIL_INPUT_PROPS}
      />
      <ConsentField form={form} />
    </Screen>
  );
}

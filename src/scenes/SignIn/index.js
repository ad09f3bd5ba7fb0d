import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Button } from "~/components/Button";
import { Header } from "~/components/Header";
import { Intro } from "~/components/Intro";
import { Notice } from "~/components/Notice";
import { Screen } from "~/components/Screen";
import { PasswordField } from "~/containers/PasswordField";
import { TextField } from "~/containers/TextField";
import { useStores } from "~/hooks/runtime";
import { useDeviceSetup } from "~/hooks/storeState";
import { useSubmission } from "~/hooks/useSubmission";
import { getErrorMessage } from "~/i18n/getErrorMessage";
import { validateIdentifier } from "~/lib/validation";
import { defineStyles } from "~/theme";

import { useSignIn } from "./useSignIn";

export function SignInScene({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasExpired } = useStore(useStores().session);
  const previousUsername = useDeviceSetup().username ?? "";
  const form = useForm({
    mode: "onTouched",
    defaultValues: { username: hasExpired ? previousUsername : "", password: "" },
  });
  const { submitForm, isSubmitting, error } = useSubmission(form, useSignIn());

  return (
    <Screen
      variant="form"
      header={<Header title={t("onboarding.signIn.header")} onBack={navigation.goBack} />}
      footer={
        <Button
          label={t("onboarding.signIn.submit")}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Intro title={t("onboarding.signIn.title")} message={t("onboarding.signIn.message")} />
      {error && (
        <Notice
          tone="error"
          title={error.status === 401 ? t("onboarding.signIn.incorrect") : getErrorMessage(error)}
        />
      )}
      {hasExpired && !error && (
        <Notice
          icon="clock-outline"
          isAnnounced
          title={t("onboarding.signIn.sessionExpiredTitle")}
          message={t("onboarding.signIn.sessionExpiredMessage")}
        />
      )}
      <TextField
        form={form}
        name="username"
        label={t("common.username")}
        validate={validateIdentifier}
        autoComplete="username"
        textContentType="username"
        nextFieldName="password"
      />
      <PasswordField
        form={form}
        name="password"
        label={t("common.password")}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button
        variant="text"
        isCompact
        label={t("onboarding.signIn.forgotPassword")}
        onPress={() => navigation.navigate("RequestCredentials")}
        style={styles.link}
      />
    </Screen>
  );
}

const useStyles = defineStyles(() => ({
  link: { alignSelf: "flex-start", marginLeft: -14, marginTop: -6 },
}));

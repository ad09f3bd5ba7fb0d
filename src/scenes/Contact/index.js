import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/Button";
import { Header } from "~/components/Header";
import { Notice } from "~/components/Notice";
import { Screen } from "~/components/Screen";
import { EMAIL_INPUT_PROPS, TextField } from "~/containers/TextField";
import {
  countCodePoints,
  MAX_MESSAGE_LENGTH,
  validateEmail,
  validateMessageBody,
} from "~/lib/validation";
import { defineStyles } from "~/theme";

import { DiscardDialog } from "./DiscardDialog";
import { MessageList } from "./MessageList";
import { TopicField } from "./TopicField";
import { useContactForm } from "./useContactForm";

/** The route parameters `topic` and `body` prefill the form. */
export function ContactScene({ navigation, route }) {
  const { t } = useTranslation("translation", { keyPrefix: "contact" });
  const styles = useStyles();
  const { form, submitForm, isSubmitting, error } = useContactForm(route.params);
  const bodyLength = countCodePoints(useWatch({ control: form.control, name: "body" }).trim());
  const isBodyEdited = Boolean(form.formState.dirtyFields.body);

  return (
    <Screen
      variant="form"
      header={<Header title={t("header")} onBack={navigation.goBack} />}
      footerNotice={error && <Notice tone="error" title={t("saveFailed")} />}
      footer={
        <Button icon="send" label={t("submit")} isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      <TopicField form={form} />
      <TextField
        form={form}
        name="body"
        label={t("message")}
        validate={validateMessageBody}
        counter={t("counter", { length: bodyLength, maxLength: MAX_MESSAGE_LENGTH })}
        autoCapitalize="sentences"
        autoCorrect
        multiline
        contentStyle={[styles.message, route.params?.body && styles.prefilledMessage]}
      />
      <TextField
        form={form}
        name="replyEmail"
        label={t("replyEmail")}
        validate={validateEmail}
        returnKeyType="send"
        onSubmitEditing={submitForm}
        {...EMAIL_INPUT_PROPS}
      />
      <MessageList />
      <DiscardDialog hasUnsentText={isBodyEdited && bodyLength > 0} />
    </Screen>
  );
}

const useStyles = defineStyles(() => ({
  message: { minHeight: 132, maxHeight: 300 },
  prefilledMessage: { minHeight: 300 },
}));

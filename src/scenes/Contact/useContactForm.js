import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useToast } from "react-native-toast-notifications";

import { useAccountQuery } from "~/hooks/queries";
import { useStores } from "~/hooks/runtime";
import { useIsOnline, useUsername } from "~/hooks/storeState";
import { useSubmission } from "~/hooks/useSubmission";

/** @param {{ topic?: string, body?: string }} [initialValues] */
export function useContactForm(initialValues) {
  const { t } = useTranslation();
  const toast = useToast();
  const { contactQueue } = useStores();
  const author = useUsername();
  const isOnline = useIsOnline();
  const accountEmail = useAccountQuery().data?.email ?? "";
  const form = useForm({
    mode: "onTouched",
    defaultValues: { topic: "information", body: "", replyEmail: accountEmail, ...initialValues },
  });

  // The account can load after the form has opened.
  useEffect(() => {
    if (form.getValues("replyEmail") === "") form.setValue("replyEmail", accountEmail);
  }, [accountEmail, form]);

  async function queueMessage({ topic, body, replyEmail }) {
    const fields = { author, topic, body: body.trim(), replyEmail: replyEmail.trim() };
    await contactQueue.getState().enqueueMessage(fields);
    form.reset({ topic, body: "", replyEmail });
    if (!isOnline) toast.show(t("contact.queuedToast"));
  }

  return { form, ...useSubmission(form, queueMessage) };
}

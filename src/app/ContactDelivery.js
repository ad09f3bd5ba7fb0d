import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "react-native-toast-notifications";

import { useApi, useStores } from "~/hooks/runtime";
import { useIsOnline } from "~/hooks/storeState";

/**
 * Sends one queued message when it is due and the device is online.
 *
 * @param {{ message: import("~/stores/contactQueue").QueuedMessage }} props
 */
export function ContactDelivery({ message }) {
  const { t } = useTranslation();
  const toast = useToast();
  const api = useApi();
  const { contactQueue } = useStores();
  const isOnline = useIsOnline();

  const showSentToast = useEffectEvent(() => {
    toast.show(t("contact.sentToast"), { type: "success" });
  });

  useEffect(() => {
    if (!isOnline) return undefined;
    let wasInterrupted = false;

    async function sendMessage() {
      const { localId, topic, body, replyEmail } = message;
      try {
        await api.sendContactMessage({ localId, topic, body, replyEmail });
      } catch (error) {
        // An attempt during which the device went offline is not counted.
        if (!wasInterrupted) contactQueue.getState().recordFailure(message, error);
        return;
      }
      contactQueue.getState().markSent(localId);
      showSentToast();
    }

    const timer = setTimeout(sendMessage, Math.max(0, message.nextAttemptAt - Date.now()));
    return () => {
      wasInterrupted = true;
      clearTimeout(timer);
    };
  }, [api, contactQueue, isOnline, message]);

  return null;
}

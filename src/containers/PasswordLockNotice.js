import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Notice } from "~/components/Notice";
import { useStores } from "~/hooks/runtime";
import { useNow } from "~/hooks/useNow";
import { formatCountdown } from "~/i18n/formatTime";
import { SECOND_MS } from "~/lib/durations";

/** Counts down to the end of the password lock. */
export function PasswordLockNotice() {
  const { t } = useTranslation();
  const { lockedUntil } = useStore(useStores().passwordLock);
  const now = useNow(SECOND_MS);
  const remainingSeconds = Math.max(0, Math.ceil((lockedUntil - now) / SECOND_MS));

  return (
    <Notice
      tone="warning"
      icon="lock-clock"
      isAnnounced
      title={t("changePassword.lockedTitle")}
      message={t("changePassword.lockedMessage", { countdown: formatCountdown(remainingSeconds) })}
    />
  );
}

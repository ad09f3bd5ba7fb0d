import { useTranslation } from "react-i18next";

import { Notice } from "~/components/Notice";
import { getErrorMessage } from "~/i18n/getErrorMessage";

/** @param {{ error: import("~/network/ApiError").ApiError }} props */
export function ErrorNotice({ error }) {
  const { t } = useTranslation();

  if (error.code === "unconfirmed") {
    return (
      <Notice
        tone="warning"
        isAnnounced
        title={t("changePassword.unconfirmedTitle")}
        message={t("changePassword.unconfirmedMessage")}
      />
    );
  }

  return <Notice tone="error" title={getErrorMessage(error)} />;
}

import { useTranslation } from "react-i18next";

import { Button } from "~/components/Button";
import { Header } from "~/components/Header";
import { Intro } from "~/components/Intro";
import { Logo } from "~/components/Logo";
import { Screen } from "~/components/Screen";
import { useAnnouncement } from "~/components/useAnnouncement";

/** `resetError` mounts the app again, with a new runtime. */
export function CrashFallback({ resetError }) {
  const { t } = useTranslation();
  useAnnouncement(t("common.crash.title"));

  return (
    <Screen
      variant="form"
      header={<Header title={t("common.appName")} leading={<Logo size={30} />} />}
      footer={<Button icon="restart" label={t("common.crash.restart")} onPress={resetError} />}
    >
      <Intro
        icon="alert-outline"
        tone="warning"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
      />
    </Screen>
  );
}

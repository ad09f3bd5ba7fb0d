import { useTranslation } from "react-i18next";

import { Icon } from "~/components/Icon";
import { ListCard } from "~/components/ListCard";
import { ListRow } from "~/components/ListRow";
import { SectionTitle } from "~/components/SectionTitle";
import { useServices } from "~/hooks/runtime";

import { OutcomeExplanation } from "./OutcomeExplanation";
import { WizardScreen } from "./WizardScreen";

/** `profile.downloadUrl` is absent after a relaunch, because the link is never stored. */
export function HandOffConfirmation({ wizard, outcome, profile, onConfirm, onRetry }) {
  const { t } = useTranslation("translation", { keyPrefix: "setup.outcomes.handed_off" });
  const { linkOpener } = useServices();

  return (
    <WizardScreen
      wizard={wizard}
      action={{ icon: "check", label: t("confirm"), onPress: onConfirm }}
    >
      <OutcomeExplanation outcome={outcome} />
      <SectionTitle>{t("helpTitle")}</SectionTitle>
      <ListCard>
        <ListRow leading={<Icon name="download" />} title={t("downloadAgain")} onPress={onRetry} />
        {profile.downloadUrl && (
          <ListRow
            leading={<Icon name="link-variant" />}
            title={t("shareLink")}
            subtitle={t("shareLinkDetail")}
            onPress={() => linkOpener.shareUrl(profile.downloadUrl)}
          />
        )}
      </ListCard>
    </WizardScreen>
  );
}

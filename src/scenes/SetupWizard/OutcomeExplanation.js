import { useTranslation } from "react-i18next";

import { Intro } from "~/components/Intro";
import { NumberedSteps } from "~/components/NumberedSteps";
import { useAnnouncement } from "~/components/useAnnouncement";
import { useSetupLabels } from "~/hooks/useSetupLabels";

const APPEARANCES = {
  handed_off: { icon: "cog-outline", tone: "primary" },
  refused: { icon: "wifi-lock", tone: "warning" },
  blocked: { icon: "briefcase-outline", tone: "warning" },
  failed: { icon: "alert-circle-outline", tone: "error" },
};

/** Says what an installation outcome means and lists the steps that follow from it. */
export function OutcomeExplanation({ outcome }) {
  const { t } = useTranslation("translation", { keyPrefix: `setup.outcomes.${outcome}` });
  const labels = useSetupLabels();
  const title = t("title", labels);
  useAnnouncement(title);

  return (
    <>
      <Intro {...APPEARANCES[outcome]} title={title} message={t("message", labels)} />
      <NumberedSteps steps={t("steps", { ...labels, returnObjects: true })} />
    </>
  );
}

import { useTranslation } from "react-i18next";

import { IconBadge } from "~/components/IconBadge";
import { ListCard } from "~/components/ListCard";
import { ListRow } from "~/components/ListRow";
import { useAnnouncement } from "~/components/useAnnouncement";
import { useSetupLabels } from "~/hooks/useSetupLabels";

// The first status in this order that any check has becomes the summary.
const APPEARANCES = {
  failed: { icon: "wrench-outline", tone: "warning" },
  checking: { icon: "stethoscope", tone: "primary" },
  unknown: { icon: "check", tone: "primary" },
  passed: { icon: "check-bold", tone: "success" },
};

export function CheckSummary({ checks }) {
  const { t } = useTranslation("translation", { keyPrefix: "connectionCheck.summaries" });
  const labels = useSetupLabels();
  const countChecks = (status) => checks.filter((check) => check.status === status).length;
  const overallStatus = Object.keys(APPEARANCES).find((status) => countChecks(status) > 0);
  const title = t(`${overallStatus}.title`, { count: countChecks(overallStatus) });
  useAnnouncement(title);

  return (
    <ListCard>
      <ListRow
        accessible
        leading={<IconBadge {...APPEARANCES[overallStatus]} size={52} />}
        title={title}
        subtitle={t(`${overallStatus}.message`, labels)}
      />
    </ListCard>
  );
}

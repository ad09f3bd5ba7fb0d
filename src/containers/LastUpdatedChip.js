import { useTranslation } from "react-i18next";

import { StatusChip } from "~/components/StatusChip";
import { useNow } from "~/hooks/useNow";
import { formatTimeOrDate } from "~/i18n/formatTime";

export function LastUpdatedChip({ updatedAt }) {
  const { t } = useTranslation();
  const time = formatTimeOrDate(updatedAt, useNow());

  return <StatusChip icon="cloud-off-outline" label={t("common.lastUpdated", { time })} />;
}

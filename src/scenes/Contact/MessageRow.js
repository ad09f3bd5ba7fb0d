import { useTranslation } from "react-i18next";

import { Button } from "~/components/Button";
import { ListRow } from "~/components/ListRow";
import { StatusChip } from "~/components/StatusChip";
import { Text } from "~/components/Text";
import { useAnnouncement } from "~/components/useAnnouncement";
import { useStores } from "~/hooks/runtime";
import { useIsOnline } from "~/hooks/storeState";
import { formatDayAndTime } from "~/i18n/formatTime";
import { defineStyles } from "~/theme";

function describeStatus(t, { message, isOnline, now }) {
  if (message.status === "sent") return formatDayAndTime(message.createdAt, now);
  if (message.status === "failed") return t("contact.failed");
  if (!isOnline) return t("contact.waitingForNetwork");
  return t(message.failureCount === 0 ? "contact.sending" : "contact.waitingForRetry");
}

/** @param {{ message: import("~/stores/contactQueue").QueuedMessage, now: number }} props */
export function MessageRow({ message, now }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { retryMessage } = useStores().contactQueue.getState();
  const isOnline = useIsOnline();
  const hasFailed = message.status === "failed";
  useAnnouncement(hasFailed && t("contact.failed"));

  const trailingByStatus = {
    queued: <StatusChip icon="clock-outline" tone="warning" label={t("contact.queued")} />,
    sent: <StatusChip icon="check" tone="success" label={t("contact.sent")} />,
    failed: (
      <Button
        variant="tonal"
        isCompact
        label={t("common.retry")}
        onPress={() => retryMessage(message.localId)}
      />
    ),
  };

  return (
    <ListRow
      title={t(`contact.topics.${message.topic}`)}
      trailing={trailingByStatus[message.status]}
      style={styles.row}
    >
      <Text variant="secondary" numberOfLines={1}>
        {message.body.replace(/\s+/g, " ")}
      </Text>
      <Text variant="caption" color={hasFailed ? "error" : "onSurfaceVariant"}>
        {describeStatus(t, { message, isOnline, now })}
      </Text>
    </ListRow>
  );
}

const useStyles = defineStyles(() => ({
  row: { paddingHorizontal: 0, paddingVertical: 10 },
}));

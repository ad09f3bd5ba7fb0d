import { useTranslation } from "react-i18next";

import { ListRow } from "~/components/ListRow";
import { Text } from "~/components/Text";
import { formatDayAndTime, formatDuration } from "~/i18n/formatTime";
import { formatBytes } from "~/lib/formatBytes";
import { getTotalBytes } from "~/lib/usage";
import { defineStyles } from "~/theme";

import { getDeviceName } from "./getDeviceName";

/** @param {{ networkSession: import("~/network/api").Schemas["NetworkSession"], now: number }} props */
export function NetworkSessionRow({ networkSession, now }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ListRow
      accessible
      title={formatDayAndTime(networkSession.startedAt, now)}
      subtitle={t(networkSession.isActive ? "activity.activeSession" : "activity.endedSession", {
        duration: formatDuration(networkSession.durationSeconds),
        device: getDeviceName(t, networkSession.macAddress),
      })}
      trailing={<Text variant="label">{formatBytes(getTotalBytes(networkSession))}</Text>}
      style={styles.row}
    />
  );
}

const useStyles = defineStyles(() => ({
  row: { paddingVertical: 10 },
}));

import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconBadge } from "~/components/IconBadge";
import { ListRow } from "~/components/ListRow";
import { Notice } from "~/components/Notice";
import { Text } from "~/components/Text";
import { formatDayAndTime } from "~/i18n/formatTime";
import { formatBytes } from "~/lib/formatBytes";
import { getTotalBytes } from "~/lib/usage";
import { defineStyles } from "~/theme";

import { getDeviceName } from "./getDeviceName";

/** @param {{ device: import("~/network/api").Schemas["Device"], now: number }} props */
export function DeviceRow({ device, now }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRejected = device.lastAuthResult === "rejected";
  const badge = isRejected
    ? { icon: "cellphone-remove", tone: "warning" }
    : { icon: "cellphone-wireless" };

  return (
    <View>
      <ListRow
        accessible
        leading={<IconBadge {...badge} />}
        title={getDeviceName(t, device.macAddress)}
        subtitle={t("activity.lastUsed", { time: formatDayAndTime(device.lastSeenAt, now) })}
        trailing={<Text variant="label">{formatBytes(getTotalBytes(device))}</Text>}
      >
        <Text variant="caption" color="onSurfaceVariant">
          {device.macAddress}
        </Text>
      </ListRow>
      {isRejected && (
        <Notice
          tone="warning"
          title={t("activity.rejectedTitle")}
          message={t("activity.rejectedMessage")}
          style={styles.warning}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(() => ({
  warning: { marginHorizontal: 16, marginBottom: 16 },
}));

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/Button";
import { Card } from "~/components/Card";
import { IconBadge } from "~/components/IconBadge";
import { ListRow } from "~/components/ListRow";
import { Notice } from "~/components/Notice";
import { SkeletonRows } from "~/components/Skeleton";
import { useIsNarrowLayout } from "~/components/useIsNarrowLayout";
import { useDeviceStatus } from "~/hooks/storeState";
import { useConnectionStatus } from "~/hooks/useConnectionStatus";
import { useNow } from "~/hooks/useNow";
import { usePermissionRequests } from "~/hooks/usePermissionRequests";
import { isWifiWithoutInternet } from "~/lib/connectionStatus";
import { defineStyles } from "~/theme";

import { describeConnection } from "./describeConnection";

const BADGE_SIZE = 52;

/** @param {{ onRetry: () => void }} props `onRetry` reads the SSID and the SSID list again. */
export function ConnectionCard({ onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const now = useNow();
  const status = useConnectionStatus();
  const { network, joinedAt } = useDeviceStatus();
  const { requestPreciseLocation } = usePermissionRequests();

  if (!status) {
    return (
      <Card isPadded={false}>
        <SkeletonRows rowCount={1} badgeSize={BADGE_SIZE} />
      </Card>
    );
  }

  const { icon, tone, title, subtitle } = describeConnection(t, { status, network, joinedAt, now });
  const isUnknown = status.state === "unknown";
  const isActionInline = isUnknown && !isNarrow;

  return (
    <Card isPadded={false}>
      <View style={isActionInline && styles.sideBySide}>
        <View style={isActionInline && styles.summary}>
          <ListRow
            leading={<IconBadge icon={icon} tone={tone} size={BADGE_SIZE} />}
            title={title}
            subtitle={subtitle}
            hasChevron={!isActionInline}
            accessibilityHint={t("connection.openCheckHint")}
            onPress={() => navigation.navigate("ConnectionCheck")}
            style={styles.row}
          />
        </View>
        {isUnknown && (
          <Button
            variant="tonal"
            isCompact
            label={t(`connection.causes.${status.cause}.action`)}
            onPress={status.cause === "unreadable" ? onRetry : requestPreciseLocation}
            style={isActionInline ? styles.action : styles.inset}
          />
        )}
      </View>
      {status.state === "connected" && isWifiWithoutInternet(network) && (
        <Notice
          tone="warning"
          icon="web-off"
          isAnnounced
          title={t("connection.noInternet")}
          action={{
            label: t("connection.check"),
            onPress: () => navigation.navigate("ConnectionCheck"),
          }}
          style={styles.inset}
        />
      )}
    </Card>
  );
}

const useStyles = defineStyles(() => ({
  sideBySide: { flexDirection: "row", alignItems: "center" },
  summary: { flex: 1 },
  row: { paddingVertical: 16, paddingRight: 12 },
  action: { marginRight: 16 },
  inset: { marginHorizontal: 16, marginBottom: 16 },
}));

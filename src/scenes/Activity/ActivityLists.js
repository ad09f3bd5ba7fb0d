import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Card } from "~/components/Card";
import { EmptyState } from "~/components/EmptyState";
import { ListCard } from "~/components/ListCard";
import { Notice } from "~/components/Notice";
import { SectionTitle } from "~/components/SectionTitle";
import { useNow } from "~/hooks/useNow";

import { DeviceRow } from "./DeviceRow";
import { NetworkSessionRow } from "./NetworkSessionRow";

/** @param {import("~/network/api").Schemas["Activity"]} props */
export function ActivityLists({ devices, networkSessions }) {
  const { t } = useTranslation("translation", { keyPrefix: "activity" });
  const navigation = useNavigation();
  const now = useNow();

  if (devices.length === 0 && networkSessions.length === 0) {
    const openCoverage = () => navigation.popTo("Tabs", { screen: "Coverage" });
    return (
      <Card isPadded={false}>
        <EmptyState
          icon="devices"
          title={t("emptyTitle")}
          message={t("emptyMessage")}
          action={{ label: t("findHotspot"), onPress: openCoverage }}
        />
      </Card>
    );
  }

  return (
    <>
      {devices.length > 0 && (
        <>
          <SectionTitle>{t("devices")}</SectionTitle>
          <ListCard testID="activity-device-list">
            {devices.map((device) => (
              <DeviceRow key={device.macAddress} device={device} now={now} />
            ))}
          </ListCard>
          <Notice icon="incognito" message={t("privateAddresses")} />
        </>
      )}
      {networkSessions.length > 0 && (
        <>
          <SectionTitle>{t("sessions")}</SectionTitle>
          <ListCard testID="activity-session-list">
            {networkSessions.map((networkSession) => (
              <NetworkSessionRow
                key={networkSession.id}
                networkSession={networkSession}
                now={now}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

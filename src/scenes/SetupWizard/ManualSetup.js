import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "~/components/Icon";
import { Intro } from "~/components/Intro";
import { ListCard } from "~/components/ListCard";
import { ListRow } from "~/components/ListRow";
import { Text } from "~/components/Text";
import { useAnnouncement } from "~/components/useAnnouncement";
import { useApi, useServices } from "~/hooks/runtime";
import { defineStyles } from "~/theme";

import { WizardScreen } from "./WizardScreen";

/** For Android 9 and older, which have no Wi-Fi suggestion API. */
export function ManualSetup({ wizard, profile, onConfirm }) {
  const { t } = useTranslation("translation", { keyPrefix: "setup.outcomes.unsupported" });
  const styles = useStyles();
  const api = useApi();
  const { linkOpener } = useServices();
  useAnnouncement(t("title"));

  const { ssids, serverName, username, outerIdentity } = profile;
  const values = { ssids: ssids.join("\n"), serverName, username, outerIdentity };

  return (
    <WizardScreen
      wizard={wizard}
      action={{ icon: "check", label: t("confirm"), onPress: onConfirm }}
    >
      <Intro title={t("title")} message={t("message")} />
      <ListCard>
        <ListRow
          leading={<Icon name="certificate-outline" />}
          title={t("downloadCertificate")}
          onPress={() => linkOpener.openUrl(api.getCaCertificateUrl())}
        />
        <ListRow
          leading={<Icon name="wifi-cog" />}
          title={t("openWifiSettings")}
          onPress={() => linkOpener.openSettings("wifi")}
        />
      </ListCard>
      <ListCard>
        {t("settings", { ...values, returnObjects: true }).map(({ name, value }) => (
          <View key={name} style={styles.setting}>
            <Text variant="secondary" color="onSurfaceVariant">
              {name}
            </Text>
            <Text variant="label" selectable style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </ListCard>
    </WizardScreen>
  );
}

const useStyles = defineStyles(() => ({
  setting: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 16,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  value: { flexShrink: 1 },
}));

import { useTranslation } from "react-i18next";

import { Button } from "~/components/Button";
import { Header } from "~/components/Header";
import { IconButton } from "~/components/IconButton";
import { ListCard } from "~/components/ListCard";
import { Notice } from "~/components/Notice";
import { Screen } from "~/components/Screen";
import { useServices } from "~/hooks/runtime";
import { useSetupLabels } from "~/hooks/useSetupLabels";

import { CheckRow } from "./CheckRow";
import { CheckSummary } from "./CheckSummary";
import { useConnectionCheck } from "./useConnectionCheck";
import { useRemedies } from "./useRemedies";

export function ConnectionCheckScene({ navigation }) {
  const { t } = useTranslation("translation", { keyPrefix: "connectionCheck" });
  const { deviceInfo } = useServices();
  const labels = useSetupLabels();
  const { checks, nearestAccessPointId, rerunChecks } = useConnectionCheck();
  const remedies = useRemedies(nearestAccessPointId);

  const orderedChecks = [
    ...checks.filter((check) => check.status === "failed"),
    ...checks.filter((check) => check.status !== "failed"),
  ];

  function sendToSupport() {
    const { appVersion, modelName, platform, osVersion } = deviceInfo;
    const system = [modelName, t(`platforms.${platform}`), osVersion].filter(Boolean).join(" ");
    const lines = [
      t("reportHeading", { appVersion, system }),
      ...orderedChecks.map((check) => t("reportLine", check)),
    ];
    navigation.navigate("Contact", { topic: "problem", body: lines.join("\n") });
  }

  const header = (
    <Header
      title={t("header")}
      onBack={navigation.goBack}
      trailing={
        <IconButton icon="refresh" color="onHeader" label={t("checkAgain")} onPress={rerunChecks} />
      }
    />
  );

  return (
    <Screen
      header={header}
      footer={
        <Button icon="message-text-outline" label={t("sendToSupport")} onPress={sendToSupport} />
      }
    >
      <CheckSummary checks={checks} />
      <ListCard>
        {orderedChecks.map((check) => (
          <CheckRow key={check.name} check={check} onRemedy={remedies[check.remedy]} />
        ))}
      </ListCard>
      <Notice
        icon="lightbulb-on-outline"
        title={t("savedNetworkTitle")}
        message={t("savedNetworkMessage", labels)}
      />
    </Screen>
  );
}

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Icon } from "~/components/Icon";
import { ListCard } from "~/components/ListCard";
import { ListRow } from "~/components/ListRow";
import { useServices } from "~/hooks/runtime";

import { OutcomeExplanation } from "./OutcomeExplanation";
import { WizardScreen } from "./WizardScreen";

export function InstallFailure({ wizard, outcome, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { linkOpener } = useServices();

  return (
    <WizardScreen wizard={wizard} action={{ label: t("common.tryAgain"), onPress: onRetry }}>
      <OutcomeExplanation outcome={outcome} />
      <ListCard>
        {outcome === "refused" && (
          <ListRow
            leading={<Icon name="cog-outline" />}
            title={t("common.openSettings")}
            onPress={() => linkOpener.openSettings("wifiControl")}
          />
        )}
        <ListRow
          leading={<Icon name="message-text-outline" />}
          title={t("common.contactUs")}
          onPress={() => navigation.navigate("Contact", { topic: "problem" })}
        />
      </ListCard>
    </WizardScreen>
  );
}

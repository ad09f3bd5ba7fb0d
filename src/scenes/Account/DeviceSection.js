import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Icon } from "~/components/Icon";
import { ListCard } from "~/components/ListCard";
import { ListRow } from "~/components/ListRow";
import { StatusChip } from "~/components/StatusChip";
import { Text } from "~/components/Text";
import { useDeviceSetup, useHasOperatorSim } from "~/hooks/storeState";
import { isSetupUnfinished } from "~/stores/deviceSetup";

import { RemoveProfileRow } from "./RemoveProfileRow";

const SETUP_STATE_APPEARANCES = {
  none: { icon: "minus-circle-outline", tone: "neutral" },
  in_progress: { icon: "progress-clock", tone: "warning" },
  configured: { icon: "check", tone: "success" },
  needs_update: { icon: "alert-outline", tone: "warning" },
};

export function DeviceSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasOperatorSim = useHasOperatorSim();
  const { setupState } = useDeviceSetup();
  const hasProfile = !isSetupUnfinished(setupState);

  return (
    <ListCard>
      <ListRow
        accessible
        leading={<Icon name="wifi-cog" />}
        title={t("account.wifiSetup")}
        trailing={
          <StatusChip
            {...SETUP_STATE_APPEARANCES[setupState]}
            label={t(`account.setupStates.${setupState}`)}
          />
        }
      />
      <ListRow
        accessible
        leading={<Icon name="sim-outline" />}
        title={t("account.operatorSim")}
        trailing={
          <Text variant="secondary" color="onSurfaceVariant">
            {t(hasOperatorSim ? "account.yes" : "account.no")}
          </Text>
        }
      />
      <ListRow
        leading={<Icon name="stethoscope" />}
        title={t("connectionCheck.header")}
        onPress={() => navigation.navigate("ConnectionCheck")}
      />
      <ListRow
        leading={<Icon name={hasProfile ? "restore" : "wifi-plus"} />}
        title={t(hasProfile ? "account.redoSetup" : "setup.header")}
        onPress={() =>
          navigation.navigate("SetupWizard", hasProfile ? { mode: "redo" } : undefined)
        }
      />
      {hasProfile && <RemoveProfileRow />}
    </ListCard>
  );
}

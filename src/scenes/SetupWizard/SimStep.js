import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Intro } from "~/components/Intro";
import { useAccountQuery } from "~/hooks/queries";
import { useDeviceSetup, useHasOperatorSim } from "~/hooks/storeState";
import { useSetupLabels } from "~/hooks/useSetupLabels";

import { ChoiceGroup } from "./ChoiceGroup";
import { WizardScreen } from "./WizardScreen";

function describeMobileLine(t, account) {
  if (!account) return undefined;
  if (!account.msisdn) return t("setup.sim.noLine");
  return t("setup.sim.lineEnding", { lastDigits: account.msisdn.slice(-4) });
}

export function SimStep({ wizard }) {
  const { t } = useTranslation();
  const labels = useSetupLabels();
  const account = useAccountQuery().data;
  const { setHasOperatorSim } = useDeviceSetup();
  const [answer, setAnswer] = useState(useHasOperatorSim());

  const choices = [
    {
      value: true,
      icon: "sim",
      title: t("setup.sim.yes"),
      subtitle: describeMobileLine(t, account),
    },
    {
      value: false,
      icon: "sim-off-outline",
      title: t("setup.sim.no"),
      subtitle: t("setup.sim.noDetail"),
    },
  ];

  function confirmAnswer() {
    setHasOperatorSim(answer);
    wizard.goToNextStep();
  }

  return (
    <WizardScreen wizard={wizard} action={{ label: t("common.continue"), onPress: confirmAnswer }}>
      <Intro
        icon="sim-outline"
        title={t("setup.sim.title", labels)}
        message={t("setup.sim.message")}
      />
      <ChoiceGroup choices={choices} value={answer} onChange={setAnswer} />
    </WizardScreen>
  );
}

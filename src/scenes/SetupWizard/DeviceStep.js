import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Intro } from "~/components/Intro";
import { useServices } from "~/hooks/runtime";
import { useDeviceSetup } from "~/hooks/storeState";

import { ChoiceGroup } from "./ChoiceGroup";
import { WizardScreen } from "./WizardScreen";

const DEVICE_ICONS = { phone: "cellphone", tablet: "tablet" };

export function DeviceStep({ wizard }) {
  const { t } = useTranslation();
  const { platform, modelName, deviceType: detectedType } = useServices().deviceInfo;
  const { deviceType, setDeviceType } = useDeviceSetup();
  const [selectedType, setSelectedType] = useState(deviceType ?? detectedType);

  const detectedText = t(`setup.device.${modelName ? "detectedModel" : "detected"}`, { modelName });
  const choices = Object.entries(DEVICE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    title: t(`setup.device.${platform}.${value}`),
    subtitle: value === detectedType ? detectedText : undefined,
  }));

  function confirmDeviceType() {
    setDeviceType(selectedType);
    wizard.goToNextStep();
  }

  return (
    <WizardScreen
      wizard={wizard}
      action={{ label: t("common.continue"), onPress: confirmDeviceType }}
    >
      <Intro
        icon="tablet-cellphone"
        title={t("setup.device.title")}
        message={t("setup.device.message")}
      />
      <ChoiceGroup choices={choices} value={selectedType} onChange={setSelectedType} />
    </WizardScreen>
  );
}

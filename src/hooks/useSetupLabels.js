import { useTranslation } from "react-i18next";

import { useNetworksQuery } from "./queries";
import { useServices } from "./runtime";
import { useDeviceSetup } from "./storeState";

/**
 * Returns the values that instructions interpolate, such as "iPhone" and "Veranda WiFi".
 *
 * @returns {{ device: string, networkName: string }}
 */
export function useSetupLabels() {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const deviceType = useDeviceSetup().deviceType ?? deviceInfo.deviceType;
  const firstNetwork = useNetworksQuery().data?.items[0];

  return {
    device: t(`common.deviceNames.${deviceInfo.platform}.${deviceType}`),
    networkName: firstNetwork?.ssid ?? t("setup.install.ourHotspots"),
  };
}

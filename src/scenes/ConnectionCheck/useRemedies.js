import { useNavigation } from "@react-navigation/native";

import { useServices } from "~/hooks/runtime";
import { usePermissionRequests } from "~/hooks/usePermissionRequests";

/** Returns the action of each remedy that `evaluateChecks` can name. */
export function useRemedies(nearestAccessPointId) {
  const navigation = useNavigation();
  const { linkOpener } = useServices();
  const { requestNotifications, requestPreciseLocation } = usePermissionRequests();

  const openWifiSettings = () => linkOpener.openSettings("wifi");
  const openInstallStep = () => navigation.navigate("SetupWizard", { mode: "reinstall" });

  return {
    turnOnWifi: openWifiSettings,
    openWifiSettings,
    setUp: () => navigation.navigate("SetupWizard"),
    reinstall: openInstallStep,
    // Android shows its approval dialog again when the suggestion is added again.
    requestApproval: openInstallStep,
    openWifiControl: () => linkOpener.openSettings("wifiControl"),
    noPermission: requestPreciseLocation,
    approximateLocation: requestPreciseLocation,
    locationOff: requestPreciseLocation,
    allowNotifications: requestNotifications,
    showHotspot: () =>
      navigation.popTo("Tabs", {
        screen: "Coverage",
        params: { accessPointId: nearestAccessPointId },
      }),
    showDevices: () => navigation.navigate("Activity"),
  };
}

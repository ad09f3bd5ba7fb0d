import { useServices, useStores } from "./runtime";

/** Each function shows the system prompt or, where only the settings can help, opens them. */
export function usePermissionRequests() {
  const { location, notifications, linkOpener } = useServices();
  const { deviceStatus } = useStores();

  async function promptOrOpenSettings(permissionStatus, showPrompt) {
    if (permissionStatus === "requestable") await showPrompt();
    else await linkOpener.openSettings("app");
    await deviceStatus.getState().refreshStatus();
  }

  return {
    async requestPreciseLocation() {
      const { permission, areServicesEnabled } = await location.getAccess();
      if (areServicesEnabled) await promptOrOpenSettings(permission, location.requestPermission);
      else await linkOpener.openSettings("location");
    },

    async requestBackgroundLocation() {
      const { backgroundPermission } = await location.getAccess();
      await promptOrOpenSettings(backgroundPermission, location.requestBackgroundPermission);
    },

    async requestNotifications() {
      const permission = await notifications.getPermission();
      await promptOrOpenSettings(permission, notifications.requestPermission);
    },
  };
}

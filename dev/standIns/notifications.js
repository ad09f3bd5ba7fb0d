import { answerPrompt } from "./deviceState";

/** @returns {import("~/device/types").NotificationService} */
export function createNotificationService(store) {
  return {
    getPermission: async () => store.getState().notificationPermission,
    requestPermission: async () => answerPrompt(store, "notificationPermission"),
    async showConnection(ssid) {
      if (store.getState().notificationPermission === "granted") {
        store.setState({ connectionNotification: { ssid } });
      }
    },
    clearConnection: async () => store.setState({ connectionNotification: null }),
  };
}

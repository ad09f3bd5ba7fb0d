import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { i18n } from "~/i18n";

import { ConnectionNotifier } from "../../modules/profile-installer";
import { toPermissionStatus } from "./permissionStatus";

// Android uses the identifier as the notification's tag, which ConnectionNotifier shares.
const NOTIFICATION_IDENTIFIER = "connection";
const CHANNEL_ID = "connection";

const isAndroid = () => Platform.OS === "android";

/** Creates the channel and gives the native side what it needs while the app is closed. */
async function configureAndroid() {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("notification.channelName"),
    description: i18n.t("notification.channelDescription"),
    // Android may hide the status bar icon of a channel with a lower importance.
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
  await ConnectionNotifier.configure(
    NOTIFICATION_IDENTIFIER,
    CHANNEL_ID,
    i18n.t("notification.title"),
  );
}

async function isChannelDisabled() {
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission() {
  const status = toPermissionStatus(await Notifications.getPermissionsAsync());
  return status === "granted" && isAndroid() && (await isChannelDisabled()) ? "blocked" : status;
}

function postNotification(ssid) {
  return Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_IDENTIFIER,
    content: {
      title: i18n.t("notification.title"),
      body: ssid,
      sound: false,
      sticky: true,
      autoDismiss: false,
      interruptionLevel: "passive",
    },
    trigger: isAndroid() ? { channelId: CHANNEL_ID } : null,
  });
}

/** @returns {import("./types").NotificationService} */
export function createNotificationService() {
  const configurationPromise = isAndroid() ? configureAndroid() : null;
  let connectedSsid = null;

  // The handler runs after scheduling has resolved, so the connection may have ended by then.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowList: connectedSsid !== null,
      shouldShowBanner: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    async requestPermission() {
      await configurationPromise;
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true } });
    },
    async showConnection(ssid) {
      connectedSsid = ssid;
      await configurationPromise;
      const permission = await getPermission();
      if (permission !== "granted" || connectedSsid !== ssid) return;
      await Promise.all([postNotification(ssid), ConnectionNotifier?.startMonitoring(ssid)]);
    },
    async clearConnection() {
      connectedSsid = null;
      await Promise.all([
        Notifications.dismissNotificationAsync(NOTIFICATION_IDENTIFIER),
        ConnectionNotifier?.stopMonitoring(),
      ]);
    },
  };
}

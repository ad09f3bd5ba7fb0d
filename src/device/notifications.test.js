import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import * as localModule from "../../modules/profile-installer";
import { createNotificationService } from "./notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  dismissNotificationAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock("../../modules/profile-installer", () => ({
  __esModule: true,
  ConnectionNotifier: null,
}));

const notifier = { configure: jest.fn(), startMonitoring: jest.fn(), stopMonitoring: jest.fn() };

function createService(platform) {
  jest.replaceProperty(Platform, "OS", platform);
  jest.replaceProperty(localModule, "ConnectionNotifier", platform === "android" ? notifier : null);
  return createNotificationService();
}

const getForegroundBehavior = () =>
  Notifications.setNotificationHandler.mock.lastCall[0].handleNotification();

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

describe.each([
  ["android", { channelId: "connection" }],
  ["ios", null],
])("on %s", (platform, expectedTrigger) => {
  it.each([
    [{ granted: true, status: "granted", canAskAgain: true }, "granted"],
    [{ granted: false, status: "denied", canAskAgain: true }, "requestable"],
    [{ granted: false, status: "denied", canAskAgain: false }, "blocked"],
  ])("maps the permission %j to %s", async (response, expectedStatus) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createService(platform).getPermission()).toBe(expectedStatus);
  });

  it("requests neither sounds nor badges", async () => {
    await createService(platform).requestPermission();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true },
    });
  });

  it("posts a silent, ongoing notification with a fixed identifier", async () => {
    await createService(platform).showConnection("Veranda WiFi");

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: "connection",
      content: { title: "Connected to Veranda", body: "Veranda WiFi", sound: false, sticky: true },
      trigger: expectedTrigger,
    });
  });

  it("lists the notification without a banner in the foreground", async () => {
    await createService(platform).showConnection("Veranda WiFi");

    expect(await getForegroundBehavior()).toMatchObject({
      shouldShowList: true,
      shouldShowBanner: false,
    });
  });

  it("posts nothing without the permission", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

    await createService(platform).showConnection("Veranda WiFi");

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it("dismisses the notification", async () => {
    await createService(platform).clearConnection();

    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith("connection");
  });

  it("posts nothing when the connection ends before scheduling", async () => {
    const service = createService(platform);

    await Promise.all([service.showConnection("Veranda WiFi"), service.clearConnection()]);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it("presents nothing when the connection ends after scheduling", async () => {
    const service = createService(platform);
    await service.showConnection("Veranda WiFi");

    await service.clearConnection();

    expect(await getForegroundBehavior()).toMatchObject({ shouldShowList: false });
  });
});

describe("Android's channel and native monitor", () => {
  it("creates a silent channel of default importance", () => {
    createService("android");

    expect(Notifications.setNotificationChannelAsync.mock.lastCall).toMatchObject([
      "connection",
      { name: "Connection status", importance: 5, sound: null },
    ]);
  });

  it("reports a disabled channel as blocked", async () => {
    Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });

    expect(await createService("android").getPermission()).toBe("blocked");
  });

  it("starts the monitor with the same tag, channel and text", async () => {
    await createService("android").showConnection("Veranda WiFi");

    expect(notifier.configure).toHaveBeenCalledWith(
      "connection",
      "connection",
      "Connected to Veranda",
    );
    expect(notifier.startMonitoring).toHaveBeenCalledWith("Veranda WiFi");
  });

  it("stops the monitor when the connection ends", async () => {
    await createService("android").clearConnection();

    expect(notifier.stopMonitoring).toHaveBeenCalledTimes(1);
  });
});

import * as Linking from "expo-linking";
import { Platform, Share } from "react-native";

import { createLinkOpener } from "./linkOpener";

jest.mock("expo-linking", () => ({
  openSettings: jest.fn(),
  openURL: jest.fn(),
  sendIntent: jest.fn(),
}));

const PROFILE_URL = "https://wifi.example.com/wifi-profiles/token";
const linkOpener = createLinkOpener();

beforeEach(() => {
  jest.clearAllMocks();
  Linking.sendIntent.mockResolvedValue();
});

it.each([
  ["location", "android.settings.LOCATION_SOURCE_SETTINGS"],
  ["wifi", "android.settings.WIFI_SETTINGS"],
  ["wifiControl", "android.settings.SETTINGS"],
])("opens Android's %s settings with an intent", async (page, expectedAction) => {
  jest.replaceProperty(Platform, "OS", "android");

  await linkOpener.openSettings(page);

  expect(Linking.sendIntent).toHaveBeenCalledWith(expectedAction);
});

it("opens the app's settings when no Android activity handles the intent", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  Linking.sendIntent.mockRejectedValue(new Error("Could not launch Intent"));

  await linkOpener.openSettings("wifi");

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it.each([
  ["android", "app"],
  ["ios", "app"],
  ["ios", "wifi"],
])("opens the app's settings on %s for the page %p", async (platform, page) => {
  jest.replaceProperty(Platform, "OS", platform);

  await linkOpener.openSettings(page);

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it.each([
  ["android", "geo:0,0?q=57.7,11.9(Caf%C3%A9%20%26%20Bar%20%28north%29)"],
  ["ios", "https://maps.apple.com/?daddr=57.7,11.9&dirflg=w"],
])("opens the maps app of %s", async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, "OS", platform);

  await linkOpener.openMapsApp({ lat: 57.7, lng: 11.9, name: "Café & Bar (north)" });

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

it.each([
  ["android", { message: PROFILE_URL }],
  ["ios", { url: PROFILE_URL }],
])("shares a URL in the field that %s reads", async (platform, expectedContent) => {
  jest.replaceProperty(Platform, "OS", platform);
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await linkOpener.shareUrl(PROFILE_URL);

  expect(Share.share).toHaveBeenCalledWith(expectedContent);
});

it("opens a URL in the default browser", async () => {
  await linkOpener.openUrl(PROFILE_URL);

  expect(Linking.openURL).toHaveBeenCalledWith(PROFILE_URL);
});

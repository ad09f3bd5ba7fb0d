import * as WebBrowser from "expo-web-browser";

import { createIosProfileInstaller } from "./iosProfileInstaller";

jest.mock("expo-web-browser");

const PROFILE = { downloadUrl: "https://wifi.example.com/wifi-profiles/token" };
const installer = createIosProfileInstaller();

beforeEach(() => {
  WebBrowser.openBrowserAsync.mockResolvedValue({ type: "cancel" });
});

it("opens the profile's URL in a Safari view", async () => {
  await installer.install(PROFILE);

  expect(WebBrowser.openBrowserAsync.mock.lastCall[0]).toBe(
    "https://wifi.example.com/wifi-profiles/token",
  );
});

it("reports the hand-off when the user closes the view", async () => {
  expect(await installer.install(PROFILE)).toBe("handed_off");
});

it("fails while another Safari view is open", async () => {
  WebBrowser.openBrowserAsync.mockResolvedValue({ type: "locked" });

  expect(await installer.install(PROFILE)).toBe("failed");
});

it("fails when the view cannot open", async () => {
  WebBrowser.openBrowserAsync.mockRejectedValue(new Error("The provided URL is not valid."));

  expect(await installer.install(PROFILE)).toBe("failed");
});

it("reports the status as unknown", async () => {
  expect(await installer.getStatus()).toEqual({ isInstalled: null, approval: null });
});

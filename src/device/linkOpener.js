import * as Linking from "expo-linking";
import { Platform, Share } from "react-native";

const ANDROID_SETTINGS_ACTIONS = {
  location: "android.settings.LOCATION_SOURCE_SETTINGS",
  wifi: "android.settings.WIFI_SETTINGS",
  // "Wi-Fi control" has no public intent; the app's instructions start from the main page.
  wifiControl: "android.settings.SETTINGS",
};

// The app's own page is the only one that iOS exposes, and the fallback on Android.
async function openSettings(page) {
  const action = Platform.OS === "android" && ANDROID_SETTINGS_ACTIONS[page];
  if (action) await Linking.sendIntent(action).catch(() => Linking.openSettings());
  else await Linking.openSettings();
}

function buildMapsUrl({ lat, lng, name }) {
  if (Platform.OS === "ios") return `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=w`;

  // Parentheses delimit the label, and encodeURIComponent leaves them unescaped.
  const label = encodeURIComponent(name).replaceAll("(", "%28").replaceAll(")", "%29");
  return `geo:0,0?q=${lat},${lng}(${label})`;
}

async function openUrl(url) {
  await Linking.openURL(url);
}

async function shareUrl(url) {
  await Share.share(Platform.OS === "ios" ? { url } : { message: url });
}

/** @returns {import("./types").LinkOpener} */
export function createLinkOpener() {
  return {
    openSettings,
    openMapsApp: (destination) => openUrl(buildMapsUrl(destination)),
    shareUrl,
    openUrl,
  };
}

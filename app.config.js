const { version } = require("./package.json");
const { BLOCKED_ANDROID_PERMISSIONS } = require("./plugins/blockedAndroidPermissions");
const { databaseSizeMb } = require("./src/device/storageConfig.json");

const APPLICATION_ID = "app.veranda.wifi";
const BRAND_COLOR = "#1864ab";
const DARK_BRAND_COLOR = "#12395f";

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

module.exports = {
  name: "Veranda",
  slug: "veranda",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: BRAND_COLOR,
  icon: "./assets/icon.png",
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    // Wi-Fi suggestions do not move to a new phone, so the setup state must not either. This turns
    // off cloud backup; expo-secure-store's rules leave the database out of device transfers.
    allowBackup: false,
    permissions: [
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.CHANGE_WIFI_STATE",
      "android.permission.POST_NOTIFICATIONS",
    ],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    entitlements: { "com.apple.developer.networking.wifi-info": true },
    config: { usesNonExemptEncryption: false },
  },
  plugins: [
    "./plugins/withoutPushEntitlement",
    ["./plugins/withAsyncStorageSize", { databaseSizeMb }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Veranda uses your location to read the name of your Wi-Fi network and to find hotspots and walking routes near you.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown. expo-location links CoreMotion, so App Store Connect rejects an upload
        // without this string (ITMS-90683).
        motionUsagePermission: "Veranda does not read your motion or fitness activity.",
        // For the connection notification while the app is closed.
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 128,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: DARK_BRAND_COLOR },
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
  extra: {
    hasGoogleMapsKey: {
      android: Boolean(androidGoogleMapsApiKey),
      ios: Boolean(iosGoogleMapsApiKey),
    },
  },
};

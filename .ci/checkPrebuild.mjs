// Generates both native projects in a temporary copy, and checks what they would ship with.
import assert from "node:assert/strict";
import { cpSync, existsSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";
import { it } from "node:test";
import configPlugins from "expo/config-plugins.js";
import plist from "plist";

import { createTemporaryDirectory, ROOT_DIRECTORY, runExpo } from "./runExpo.mjs";

const PREBUILD_INPUTS = ["app.config.js", "package.json", "assets", "modules", "plugins", "src"];

const projectDirectory = createTemporaryDirectory();
const resolvePath = (...segments) => path.resolve(projectDirectory, ...segments);
const readText = (filePath) => readFileSync(resolvePath(filePath), "utf8");
const readXml = (filePath) => configPlugins.XML.parseXMLAsync(readText(filePath));
const getName = (element) => element.$["android:name"];

function runAutolinking(command) {
  const commandArguments = ["expo-modules-autolinking", command, "--platform", "android", "--json"];
  return JSON.parse(runExpo(commandArguments));
}

/** Gradle also merges the manifests of Maven dependencies; see docs/device-qa.md. */
function readLibraryManifests(expoModules) {
  const reactNativeLibraries = Object.values(runAutolinking("react-native-config").dependencies);
  const manifestPaths = [
    ...expoModules.flatMap((expoModule) => expoModule.projects ?? []),
    ...reactNativeLibraries.flatMap((library) => library.platforms.android ?? []),
  ].map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"));
  return Promise.all(manifestPaths.filter(existsSync).map(readXml));
}

function mergePermissions(manifests) {
  const elements = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
  const removedNames = elements.filter(({ $ }) => $["tools:node"] === "remove").map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

for (const input of PREBUILD_INPUTS) {
  cpSync(path.join(ROOT_DIRECTORY, input), resolvePath(input), { recursive: true });
}
symlinkSync(path.join(ROOT_DIRECTORY, "node_modules"), resolvePath("node_modules"));
runExpo(["expo", "prebuild", "--no-install"], {
  cwd: projectDirectory,
  env: { GOOGLE_MAPS_ANDROID_API_KEY: "android-key", GOOGLE_MAPS_IOS_API_KEY: "ios-key" },
});

const appManifest = await readXml("android/app/src/main/AndroidManifest.xml");
const [application] = appManifest.manifest.application;
const getMetadata = (name) => application["meta-data"].find((item) => getName(item) === name).$;
const expoModules = runAutolinking("resolve").modules;
const infoPlist = plist.parse(readText("ios/Veranda/Info.plist"));

it("requests only the listed Android permissions", async () => {
  const libraryManifests = await readLibraryManifests(expoModules);

  assert.deepEqual(mergePermissions([appManifest, ...libraryManifests]), [
    "android.permission.ACCESS_BACKGROUND_LOCATION",
    "android.permission.ACCESS_COARSE_LOCATION",
    "android.permission.ACCESS_FINE_LOCATION",
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.ACCESS_WIFI_STATE",
    "android.permission.CHANGE_WIFI_STATE",
    "android.permission.INTERNET",
    "android.permission.POST_NOTIFICATIONS",
  ]);
});

it("autolinks the local module", () => {
  const localModule = expoModules.find(({ packageName }) => packageName === "profile-installer");

  assert.deepEqual(
    localModule.projects[0].modules.map(({ classifier }) => classifier),
    [
      "app.veranda.connectionnotifier.ConnectionNotifierModule",
      "app.veranda.profileinstaller.ProfileInstallerModule",
    ],
  );
});

it("declares the notification icon and colour that the local module reads", () => {
  const prefix = "expo.modules.notifications.default_notification";

  assert.equal(getMetadata(`${prefix}_icon`)["android:resource"], "@drawable/notification_icon");
  assert.equal(
    getMetadata(`${prefix}_color`)["android:resource"],
    "@color/notification_icon_color",
  );
});

it("disables Android's cloud backup", () => {
  assert.equal(application.$["android:allowBackup"], "false");
});

it("leaves the AsyncStorage database out of Android's device transfer", async () => {
  const resourceName = application.$["android:dataExtractionRules"].replace("@", "");
  const rules = await readXml(
    `node_modules/expo-secure-store/android/src/main/res/${resourceName}.xml`,
  );

  const [transferRules] = rules["data-extraction-rules"]["device-transfer"];
  assert.deepEqual(
    transferRules.include.map(({ $ }) => $.domain),
    ["sharedpref"],
  );
});

it("raises the AsyncStorage limit", () => {
  assert.match(readText("android/gradle.properties"), /^AsyncStorage_db_size_in_MB=100$/m);
});

it("passes each Google Maps key to its platform", () => {
  assert.equal(getMetadata("com.google.android.geo.API_KEY")["android:value"], "android-key");
  assert.match(readText("ios/Veranda/AppDelegate.swift"), /provideAPIKey\("ios-key"\)/);
});

it("has only the Wi-Fi information entitlement on iOS", () => {
  assert.deepEqual(plist.parse(readText("ios/Veranda/Veranda.entitlements")), {
    "com.apple.developer.networking.wifi-info": true,
  });
});

it("declares only the listed iOS purpose strings", () => {
  const purposeKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

  assert.deepEqual(purposeKeys.sort(), [
    // From expo-dev-client, whose build phase removes it from release builds.
    "NSLocalNetworkUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSMotionUsageDescription",
  ]);
});

it("declares no iOS background mode", () => {
  assert.equal(infoPlist.UIBackgroundModes, undefined);
});

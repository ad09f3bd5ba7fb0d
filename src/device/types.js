// The contract between the app and the device. The adapters in this directory implement it for
// phones; the stand-ins in dev/ implement it for the preview and the tests.

/** @typedef {() => void} Unsubscribe */

/** @typedef {{ lat: number, lng: number }} Position */

/**
 * @typedef {object} KeyValueStorage A subset of AsyncStorage.
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {() => Promise<string[]>} getAllKeys
 * @property {(keys: string[]) => Promise<void>} multiRemove
 */

/** @typedef {Pick<KeyValueStorage, "getItem" | "setItem" | "removeItem">} SecureStorage */

/**
 * @typedef {object} NetworkState
 * @property {boolean} isConnected True while any link (Wi-Fi, cellular, ...) is up.
 * @property {boolean | null} isInternetReachable Android's own validation or, on iOS, a probe of
 *   our server; null until known.
 * @property {boolean} isWifiConnected
 * @property {boolean | null} isWifiEnabled Null where the platform does not report it (iOS).
 * @property {boolean} isUsingCellularFallback Android only: the device has joined `ssid` but sends
 *   its traffic over cellular, because that Wi-Fi network has no internet access.
 * @property {string | null} ssid Null without Wi-Fi, precise location or location services.
 */

/**
 * @typedef {object} NetworkMonitor
 * @property {() => Promise<NetworkState>} getState Reads the platform again; never cached.
 * @property {(listener: (state: NetworkState) => void) => Unsubscribe} subscribe
 */

/**
 * "requestable" means that a request shows the system prompt; "blocked" means that only the
 * system settings can grant the permission.
 *
 * @typedef {"granted" | "requestable" | "blocked"} PermissionStatus
 */

/**
 * @typedef {object} LocationAccess
 * @property {PermissionStatus} permission Foreground permission.
 * @property {PermissionStatus | null} backgroundPermission Null on iOS, where it is not used.
 * @property {boolean} isPrecise
 * @property {boolean} areServicesEnabled
 */

/**
 * @typedef {object} LocationService
 * @property {() => Promise<LocationAccess>} getAccess
 * @property {() => Promise<void>} requestPermission
 * @property {() => Promise<void>} requestBackgroundPermission
 * @property {() => Promise<Position | null>} getLastKnownPosition Null without access or a fix.
 * @property {() => Promise<Position | null>} getCurrentPosition Null without access or a fix.
 * @property {(listener: (position: Position) => void) => Unsubscribe} watchPosition Reports nothing
 *   if it starts without the permission.
 */

/**
 * @typedef {object} NotificationService
 * @property {() => Promise<PermissionStatus>} getPermission
 * @property {() => Promise<void>} requestPermission
 * @property {(ssid: string) => Promise<void>} showConnection Posts or replaces the notification.
 * @property {() => Promise<void>} clearConnection
 */

/**
 * On iOS the outcome is "handed_off" (the user must confirm the installation) or "failed".
 * Android 10 and 11 do not report approval, so a successful installation is "pending" there.
 *
 * @typedef {"approved" | "pending" | "refused" | "blocked" | "failed" | "unsupported"
 *   | "handed_off"} InstallOutcome
 */

/**
 * @typedef {object} ProfileStatus A null field means that the platform does not report it.
 * @property {boolean | null} isInstalled
 * @property {"approved" | "pending" | "refused" | null} approval
 */

/**
 * The server's response plus the password that it verified, which the response does not repeat.
 *
 * @typedef {import("~/network/schema").components["schemas"]["WifiProfile"]
 *   & { password: string }} InstallableProfile
 */

/**
 * @typedef {object} ProfileInstaller
 * @property {(profile: InstallableProfile) => Promise<InstallOutcome>} install Never rejects.
 * @property {() => Promise<ProfileStatus>} getStatus Never rejects.
 * @property {() => Promise<void>} remove Removes the Android suggestions; does nothing on iOS.
 */

/**
 * @typedef {object} LinkOpener
 * @property {(page: "app" | "location" | "wifi" | "wifiControl") => Promise<void>} openSettings
 *   Opens the closest page that the platform exposes.
 * @property {(destination: Position & { name: string }) => Promise<void>} openMapsApp Rejects if
 *   no installed app handles the link.
 * @property {(url: string) => Promise<void>} shareUrl Opens the system share sheet.
 * @property {(url: string) => Promise<void>} openUrl Opens the default browser.
 */

/**
 * @typedef {object} DeviceInfo
 * @property {"ios" | "android"} platform
 * @property {"phone" | "tablet"} deviceType
 * @property {string | null} modelName
 * @property {string | null} osVersion
 * @property {string} appVersion
 */

/**
 * @typedef {object} AppLifecycle
 * @property {(listener: (isActive: boolean) => void) => Unsubscribe} subscribe Reports each move
 *   between foreground and background.
 * @property {() => void} hideSplashScreen
 */

/**
 * @typedef {object} Services
 * @property {import("axios").CreateAxiosDefaults & { baseURL: string }} httpConfig
 * @property {KeyValueStorage} keyValueStorage
 * @property {SecureStorage} secureStorage
 * @property {NetworkMonitor} networkMonitor
 * @property {LocationService} location
 * @property {NotificationService} notifications
 * @property {ProfileInstaller} profileInstaller
 * @property {LinkOpener} linkOpener
 * @property {DeviceInfo} deviceInfo
 * @property {AppLifecycle} appLifecycle
 * @property {import("./map").MapService} map
 */

export {};

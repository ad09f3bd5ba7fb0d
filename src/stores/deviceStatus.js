import { createStore } from "zustand/vanilla";

/** The network and the permissions, as last read. Each is null until the first read finishes. */
export function createDeviceStatusStore({ networkMonitor, location, notifications }) {
  // False while the app is suspended: a change that is reported on resume happened at any time.
  let isObserving = false;

  return createStore((set, get) => ({
    /** @type {import("~/device/types").NetworkState | null} */
    network: null,
    /** @type {number | null} When the current SSID was joined, if the app saw it happen. */
    joinedAt: null,
    /** @type {import("~/device/types").LocationAccess | null} */
    locationAccess: null,
    /** @type {import("~/device/types").PermissionStatus | null} */
    notificationPermission: null,

    handleNetworkChange(network) {
      const previous = get().network;
      if (previous?.ssid === network.ssid) {
        set({ network });
        return;
      }
      // An SSID that only became readable was joined at an unknown time as well.
      const isNewConnection = isObserving && (previous.ssid !== null || !previous.isWifiConnected);
      set({ network, joinedAt: isNewConnection ? Date.now() : null });
    },

    handleSuspension() {
      isObserving = false;
    },

    async refreshStatus() {
      const [locationAccess, notificationPermission] = await Promise.all([
        location.getAccess(),
        notifications.getPermission(),
      ]);
      // Read last, so that it cannot overwrite a newer state from `handleNetworkChange`.
      const network = await networkMonitor.getState();
      const joinedAt = get().network?.ssid === network.ssid ? get().joinedAt : null;
      set({ network, joinedAt, locationAccess, notificationPermission });
      isObserving = true;
    },
  }));
}

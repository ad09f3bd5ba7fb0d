import * as WebBrowser from "expo-web-browser";

// A Safari view passes the profile to Settings, which some default browsers do not.
// The promise resolves when the user closes the view.
async function install({ downloadUrl }) {
  try {
    const { type } = await WebBrowser.openBrowserAsync(downloadUrl, { dismissButtonStyle: "done" });
    return type === WebBrowser.WebBrowserResultType.LOCKED ? "failed" : "handed_off";
  } catch {
    return "failed";
  }
}

/**
 * iOS lets an app neither inspect nor remove a configuration profile.
 *
 * @returns {import("./types").ProfileInstaller}
 */
export function createIosProfileInstaller() {
  return {
    install,
    getStatus: async () => ({ isInstalled: null, approval: null }),
    remove: async () => {},
  };
}

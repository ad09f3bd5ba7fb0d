import { isAndroid } from "./deviceState";

function addSuggestions(store, profile) {
  if (!profile.password) return "failed";

  const { installOutcome } = store.getState();
  if (installOutcome === "approved" || installOutcome === "pending") {
    store.setState({ installedProfile: profile, approval: installOutcome });
  } else if (installOutcome === "refused") {
    // Android deletes all of an app's suggestions when the user refuses them.
    store.setState({ installedProfile: null, approval: "refused" });
  }
  return installOutcome;
}

function handOffProfile(store, profile) {
  if (!profile.downloadUrl || store.getState().installOutcome === "failed") return "failed";
  store.setState({ installedProfile: profile });
  return "handed_off";
}

/** @returns {import("~/device/types").ProfileInstaller} */
export function createProfileInstaller(store) {
  return {
    install: async (profile) =>
      isAndroid(store.getState()) ? addSuggestions(store, profile) : handOffProfile(store, profile),
    async getStatus() {
      const state = store.getState();
      const hasSuggestionApi = isAndroid(state) && state.installOutcome !== "unsupported";
      if (!hasSuggestionApi) return { isInstalled: null, approval: null };
      return { isInstalled: state.installedProfile !== null, approval: state.approval };
    },
    async remove() {
      if (isAndroid(store.getState())) store.setState({ installedProfile: null });
    },
  };
}

import { createPersistedStore } from "~/storage/createPersistedStore";
import { STORAGE_KEYS } from "~/storage/storageKeys";

export const WIZARD_STEPS = ["device", "sim", "credentials", "install"];

const NOT_INSTALLED = {
  /** @type {"none" | "in_progress" | "configured" | "needs_update"} */
  setupState: "none",
  wizardStep: WIZARD_STEPS[0],
  /** True from sign-in, or from opening the wizard, until the user finishes or leaves it. */
  isWizardOpen: false,
  /** @type {"ios" | "android" | null} */
  platform: null,
  /** @type {string | null} */
  profileInstalledAt: null,
  /** @type {ProfileRevision | null} */
  installedProfile: null,
  /** @type {ProfileRevision | null} Handed to iOS; the user has yet to confirm the installation. */
  unconfirmedProfile: null,
  /** @type {import("~/lib/findUpdateReason").UpdateReason | null} */
  updateReason: null,
};

const INITIAL_STATE = {
  ...NOT_INSTALLED,
  /** @type {string | null} The account that this setup belongs to. It outlives the session. */
  username: null,
  /** @type {"phone" | "tablet" | null} */
  deviceType: null,
  /** @type {boolean | null} Null until the user has answered. */
  hasOperatorSim: null,
};

/** @typedef {{ passwordChangedAt: string, profileVersion: string }} ProfileRevision */

function getRevision({ passwordChangedAt, profileVersion }) {
  return { passwordChangedAt, profileVersion };
}

/** True until a profile has been installed for this account. */
export function isSetupUnfinished(setupState) {
  return setupState === "none" || setupState === "in_progress";
}

function isValidState({ setupState, wizardStep, installedProfile, updateReason }) {
  if (!WIZARD_STEPS.includes(wizardStep)) return false;
  if (setupState === "configured") return Boolean(installedProfile);
  if (setupState === "needs_update") return typeof updateReason === "string";
  return isSetupUnfinished(setupState);
}

export function createDeviceSetupStore({ keyValueStorage, deviceInfo }) {
  return createPersistedStore(
    { key: STORAGE_KEYS.deviceSetup, storage: keyValueStorage, isValidState },
    (set, get) => ({
      ...INITIAL_STATE,

      resetForAccount: (username) => set({ ...INITIAL_STATE, username }),
      setIsWizardOpen: (isWizardOpen) => set({ isWizardOpen }),
      setDeviceType: (deviceType) => set({ deviceType }),
      setHasOperatorSim: (hasOperatorSim) => set({ hasOperatorSim }),

      /** Does nothing during "Redo setup", so that cancelling it keeps the installed state. */
      saveWizardStep(wizardStep) {
        if (isSetupUnfinished(get().setupState)) set({ setupState: "in_progress", wizardStep });
      },

      setUnconfirmedProfile: (profile) =>
        set({ unconfirmedProfile: profile && getRevision(profile) }),

      markConfigured: (profile) =>
        set({
          ...NOT_INSTALLED,
          setupState: "configured",
          platform: deviceInfo.platform,
          profileInstalledAt: new Date().toISOString(),
          installedProfile: getRevision(profile),
        }),

      markNeedsUpdate: (updateReason) =>
        set({ setupState: "needs_update", updateReason, unconfirmedProfile: null }),

      markRemoved: () => set(NOT_INSTALLED),
    }),
  );
}

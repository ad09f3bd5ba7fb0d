import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useDeviceSetup } from "~/hooks/storeState";
import { WIZARD_STEPS } from "~/stores/deviceSetup";

/** @typedef {ReturnType<typeof useWizard>} Wizard */

/**
 * Tracks the current step. Going back, by button or by Android's back key, walks the steps.
 *
 * @param {"redo" | "reinstall"} [requestedMode] "redo" starts at step 1 and "reinstall" shows only
 *   step 4. By default the wizard continues whatever `setupState` says is unfinished.
 */
export function useWizard(requestedMode) {
  const navigation = useNavigation();
  const { setupState, wizardStep, saveWizardStep, setIsWizardOpen, setUnconfirmedProfile } =
    useDeviceSetup();
  const [mode] = useState(requestedMode ?? (setupState === "needs_update" ? "reinstall" : "setup"));
  const initialSteps = { setup: wizardStep, redo: WIZARD_STEPS[0], reinstall: WIZARD_STEPS.at(-1) };
  const [step, setStep] = useState(initialSteps[mode]);
  const stepIndex = WIZARD_STEPS.indexOf(step);

  function goToStep(nextStep) {
    setStep(nextStep);
    saveWizardStep(nextStep);
    setUnconfirmedProfile(null);
  }

  useEffect(() => {
    setIsWizardOpen(true);
  }, [setIsWizardOpen]);

  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === "GO_BACK" && stepIndex > 0 && mode !== "reinstall") {
      goToStep(WIZARD_STEPS[stepIndex - 1]);
      return;
    }
    setIsWizardOpen(false);
    navigation.dispatch(action);
  });

  return {
    step,
    stepIndex,
    mode,
    goBack: navigation.goBack,
    goToNextStep: () => goToStep(WIZARD_STEPS[stepIndex + 1]),
    leaveWizard: () => navigation.popTo("Tabs", { screen: mode === "redo" ? "Account" : "Home" }),
  };
}

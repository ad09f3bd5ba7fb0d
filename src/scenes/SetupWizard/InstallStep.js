import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useServices, useStores } from "~/hooks/runtime";
import { useDeviceSetup, useHasOperatorSim } from "~/hooks/storeState";

import { HandOffConfirmation } from "./HandOffConfirmation";
import { InstallFailure } from "./InstallFailure";
import { InstallInstructions } from "./InstallInstructions";
import { ManualSetup } from "./ManualSetup";
import { useProfileRequest } from "./useProfileRequest";

const OUTCOME_SCREENS = {
  handed_off: HandOffConfirmation,
  unsupported: ManualSetup,
  refused: InstallFailure,
  blocked: InstallFailure,
  failed: InstallFailure,
};

export function InstallStep({ wizard }) {
  const navigation = useNavigation();
  const { profileInstaller } = useServices();
  const { setupPassword } = useStores();
  const hasOperatorSim = useHasOperatorSim();
  const deviceSetup = useDeviceSetup();
  const { unconfirmedProfile } = deviceSetup;
  const [attempt, setAttempt] = useState(
    unconfirmedProfile && { outcome: "handed_off", profile: unconfirmedProfile },
  );

  function completeSetup(profile, outcome) {
    // Step 2 was skipped if a password change led here before the first setup.
    deviceSetup.setHasOperatorSim(hasOperatorSim);
    deviceSetup.markConfigured(profile);
    setupPassword.getState().clearPassword();
    // The user can leave the wizard while the installation is running.
    if (navigation.isFocused()) {
      navigation.replace("SetupComplete", { isApprovalPending: outcome === "pending" });
    }
  }

  async function installProfile(profile) {
    // Stored first: iOS can close the app while the user is in Settings and `install` is pending.
    if (profile.downloadUrl) deviceSetup.setUnconfirmedProfile(profile);
    const outcome = await profileInstaller.install(profile);
    if (outcome !== "handed_off") deviceSetup.setUnconfirmedProfile(null);

    if (outcome === "approved" || outcome === "pending") completeSetup(profile, outcome);
    else setAttempt({ outcome, profile });
  }

  const request = useProfileRequest(installProfile);

  function retryInstallation() {
    setAttempt(null);
    if (request.form.getValues("password") !== "") request.submitForm();
  }

  if (!attempt) return <InstallInstructions wizard={wizard} request={request} />;

  const OutcomeScreen = OUTCOME_SCREENS[attempt.outcome];
  return (
    <OutcomeScreen
      wizard={wizard}
      outcome={attempt.outcome}
      profile={attempt.profile}
      onConfirm={() => completeSetup(attempt.profile, attempt.outcome)}
      onRetry={retryInstallation}
    />
  );
}

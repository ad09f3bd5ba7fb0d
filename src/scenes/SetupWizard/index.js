import { CredentialsStep } from "./CredentialsStep";
import { DeviceStep } from "./DeviceStep";
import { InstallStep } from "./InstallStep";
import { SimStep } from "./SimStep";
import { useWizard } from "./useWizard";

const STEP_COMPONENTS = {
  device: DeviceStep,
  sim: SimStep,
  credentials: CredentialsStep,
  install: InstallStep,
};

/** Route parameters: `mode` goes to `useWizard`; `hasChangedPassword` shows the success notice. */
export function SetupWizardScene({ route }) {
  const wizard = useWizard(route.params?.mode);
  const Step = STEP_COMPONENTS[wizard.step];

  return <Step wizard={wizard} />;
}

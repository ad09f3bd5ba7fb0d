import { useForm } from "react-hook-form";

import { useApi, useServices, useStores } from "~/hooks/runtime";
import { useUsername } from "~/hooks/storeState";
import { usePasswordSubmission } from "~/hooks/usePasswordSubmission";

/**
 * The password form of steps 3 and 4. The server verifies the password and returns the profile.
 *
 * @param {(profile: object) => Promise<void> | void} onProfile Receives it with the password.
 */
export function useProfileRequest(onProfile) {
  const api = useApi();
  const { platform } = useServices().deviceInfo;
  const setupPassword = useStores().setupPassword.getState();
  const form = useForm({
    defaultValues: { username: useUsername(), password: setupPassword.password ?? "" },
  });

  async function requestProfile({ password }) {
    const profile = await api.createWifiProfile({ platform, password });
    setupPassword.setPassword(password);
    await onProfile({ ...profile, password });
  }

  const { defaultValues, errors, isDirty } = form.formState;
  const isPasswordNeeded = defaultValues.password === "" || Boolean(errors.password) || isDirty;

  return { form, isPasswordNeeded, ...usePasswordSubmission(form, "password", requestProfile) };
}

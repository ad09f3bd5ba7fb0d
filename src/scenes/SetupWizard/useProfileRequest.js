import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";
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

  const isStepVisibleRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isStepVisibleRef.current = true;
      return () => {
        isStepVisibleRef.current = false;
      };
    }, []),
  );

  async function requestProfile({ password }) {
    const profile = await api.createWifiProfile({ platform, password });
    setupPassword.setPassword(password);
    if (isStepVisibleRef.current) await onProfile({ ...profile, password });
  }

  const { defaultValues, errors, isDirty } = form.formState;
  const isPasswordNeeded = defaultValues.password === "" || Boolean(errors.password) || isDirty;

  return { form, isPasswordNeeded, ...usePasswordSubmission(form, "password", requestProfile) };
}

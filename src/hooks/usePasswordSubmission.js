import { useEffect } from "react";
import { useStore } from "zustand";

import { useStores } from "./runtime";
import { useSubmission } from "./useSubmission";

/**
 * `useSubmission` for a form that sends the current password. A wrong password becomes an error
 * of the field `passwordFieldName`, and the server's lock sets `isLocked` until it ends.
 *
 * @param {import("react-hook-form").UseFormReturn} form
 * @param {string} passwordFieldName
 * @param {(values: object) => Promise<void>} submitValues
 */
export function usePasswordSubmission(form, passwordFieldName, submitValues) {
  const { lockedUntil, startLock, clearLock } = useStore(useStores().passwordLock);
  const isLocked = lockedUntil !== 0;

  useEffect(() => {
    if (!isLocked) return undefined;
    const timer = setTimeout(clearLock, Math.max(0, lockedUntil - Date.now()));
    return () => clearTimeout(timer);
  }, [clearLock, isLocked, lockedUntil]);

  async function submitUnlessLocked(values) {
    if (isLocked) return;
    try {
      await submitValues(values);
    } catch (error) {
      if (error.code === "password_locked") {
        startLock(error.retryAfterSeconds);
      } else if (error.code === "wrong_password") {
        form.setError(passwordFieldName, { message: "passwordIncorrect" });
      } else {
        throw error;
      }
    }
  }

  return { isLocked, ...useSubmission(form, submitUnlessLocked) };
}

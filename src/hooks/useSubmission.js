import { useRef, useState } from "react";
import { Keyboard } from "react-native";

/**
 * Validates a form and passes its values to `submitValues`, one submission at a time. Unlike a
 * React Query mutation it keeps no copy of the values, which can include a password.
 *
 * @param {import("react-hook-form").UseFormReturn} form
 * @param {(values: object) => Promise<void>} submitValues
 * @returns {{ submitForm: () => Promise<void>, isSubmitting: boolean, error: Error | null }}
 */
export function useSubmission(form, submitValues) {
  const isRunningRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState(null);

  async function submitValidValues(values) {
    Keyboard.dismiss();
    setIsSubmitting(true);
    await submitValues(values).catch(setError);
    setIsSubmitting(false);
  }

  async function submitForm() {
    // The button is disabled only from the next render, and the return key never is.
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setError(null);
    await form.handleSubmit(submitValidValues)();
    isRunningRef.current = false;
  }

  return { submitForm, isSubmitting, error };
}

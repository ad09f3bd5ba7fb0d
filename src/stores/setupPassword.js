import { createStore } from "zustand/vanilla";

/** Holds the password from sign-in or password change until installation. Never persisted. */
export function createSetupPasswordStore() {
  return createStore((set) => ({
    /** @type {string | null} */
    password: null,

    setPassword: (password) => set({ password }),
    clearPassword: () => set({ password: null }),
  }));
}

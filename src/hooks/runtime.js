import { createContext, useContext } from "react";

/** @type {import("react").Context<ReturnType<import("~/app/createRuntime").createRuntime>>} */
export const RuntimeContext = createContext(null);

export function useServices() {
  return useContext(RuntimeContext).services;
}

export function useApi() {
  return useContext(RuntimeContext).api;
}

export function useStores() {
  return useContext(RuntimeContext).stores;
}

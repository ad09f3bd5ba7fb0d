import axios, { AxiosError } from "axios";

import { isOnline } from "./deviceState";

/** Returns `httpConfig` with an adapter that fails without sending while the device is offline. */
export function createHttpConfig(store, httpConfig) {
  async function sendRequest(config) {
    if (!isOnline(store.getState())) {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config, {});
    }
    const adapter = axios.getAdapter(httpConfig.adapter ?? axios.defaults.adapter, config);
    return adapter(config);
  }

  return { ...httpConfig, adapter: sendRequest };
}

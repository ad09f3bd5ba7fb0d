import axios from "axios";
import axiosRetry, { isNetworkError, linearDelay } from "axios-retry";

import { SECOND_MS } from "~/lib/durations";

import { convertAxiosError } from "./ApiError";

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const RETRY_COUNT = 2;
const RETRY_DELAY_STEP_MS = 200;

/** @typedef {(config: import("axios").AxiosRequestConfig) => Promise<any>} SendRequest */

/**
 * @param {import("~/device/types").Services["httpConfig"]} httpConfig
 * @returns {SendRequest} Resolves with the response body, or rejects with an ApiError. The
 *   timeout covers a request together with its retries.
 */
export function createHttpClient(httpConfig) {
  const client = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    // A 200 that is not JSON, such as a proxy's page, must fail instead of entering the cache.
    responseType: "json",
    transitional: { silentJSONParsing: false },
    ...httpConfig,
  });

  axiosRetry(client, {
    retries: RETRY_COUNT,
    retryDelay: linearDelay(RETRY_DELAY_STEP_MS),
    // The default condition also repeats a POST, which the server may already have executed.
    retryCondition: (error) => error.config.method === "get" && isNetworkError(error),
  });

  return async function sendRequest(config) {
    try {
      return (await client.request(config)).data;
    } catch (error) {
      throw convertAxiosError(error);
    }
  };
}

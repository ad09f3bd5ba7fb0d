/** An error that the error handler reports to the client as RFC 9457 problem details. */
export class HttpError extends Error {
  /**
   * @param {number} status
   * @param {string} code a value of `Problem.code` in openapi.yaml
   * @param {string} detail
   * @param {{ retryAfterSeconds?: number }} [options]
   */
  constructor(status, code, detail, { retryAfterSeconds } = {}) {
    super(detail);
    this.name = "HttpError";
    this.status = status;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/**
 * Logs one line per request, from a fixed set of fields. The route is the OpenAPI path template,
 * because URLs contain profile links and positions, and headers contain tokens.
 */
export function createRequestLogger({ logger }) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on("close", () => {
      logger.info(
        {
          method: request.method,
          route: request.openapi?.openApiRoute,
          status: response.statusCode,
          code: response.locals.problemCode,
          accountId: response.locals.session?.accountId,
          durationMs: Math.round(performance.now() - startTime),
        },
        response.writableFinished ? "request completed" : "request aborted",
      );
    });
    next();
  };
}

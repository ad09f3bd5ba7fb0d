const FAULT_HANDLERS = {
  respond({ status, body, retryAfterSeconds }, response) {
    if (retryAfterSeconds !== undefined) response.set("Retry-After", String(retryAfterSeconds));
    response.status(status).send(body);
  },
  delay({ delayMs }, _response, next) {
    setTimeout(next, delayMs);
  },
  hang() {},
  dropRequest(_rule, response) {
    response.destroy();
  },
  dropResponse(_rule, response, next) {
    response.write = () => true;
    response.end = () => response.destroy();
    next();
  },
};

export const FAULT_TYPES = Object.keys(FAULT_HANDLERS);

function isMatchingRule({ method, path, count }, request) {
  return (
    count > 0 &&
    (!method || method.toUpperCase() === request.method) &&
    (!path || path === request.path)
  );
}

/** Keeps fault rules and a request log per X-Dev-Client header, so parallel tests are isolated. */
export function createFaultInjector() {
  const scopes = new Map();

  function getScope(request) {
    const clientId = request.get("X-Dev-Client");
    if (!scopes.has(clientId)) scopes.set(clientId, { rules: [], requests: [] });
    return scopes.get(clientId);
  }

  return {
    replaceRules(request, rules) {
      getScope(request).rules = rules.map((rule) => ({ ...rule, count: rule.count ?? Infinity }));
    },

    listRequests: (request) => getScope(request).requests,

    handleRequest(request, response, next) {
      const scope = getScope(request);
      scope.requests.push({ method: request.method, path: request.path });

      const rule = scope.rules.find((candidate) => isMatchingRule(candidate, request));
      if (!rule) return next();
      rule.count -= 1;
      FAULT_HANDLERS[rule.type](rule, response, next);
    },
  };
}

/**
 * Returns a function that sends JSON text, such as SQLite's, without parsing it. Response
 * validation sees only `response.json`, so with `validateResponses` the text is parsed after all.
 */
export function createJsonTextSender({ validateResponses }) {
  return function sendJsonText(response, jsonText) {
    if (validateResponses) response.json(JSON.parse(jsonText));
    else response.type("json").send(jsonText);
  };
}

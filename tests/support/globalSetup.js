const { forkDevServer } = require("./forkDevServer");

module.exports = async function setUpTestRun() {
  const { baseUrl, stopServer } = await forkDevServer();
  process.env.DEV_SERVER_URL = baseUrl;
  globalThis.stopDevServer = stopServer;
};

module.exports = function tearDownTestRun() {
  return globalThis.stopDevServer();
};

const { once } = require("node:events");

module.exports = async () => {
  globalThis.testServerProcess.disconnect();
  await once(globalThis.testServerProcess, "exit");
};

const { fork } = require("node:child_process");
const { once } = require("node:events");

const { compileStyles } = require("../compileStyles");

/** One real server for the whole run, in a process of its own: it cannot load under React Native's presets. */
module.exports = async () => {
  const server = fork(require.resolve("./main.ts"), { execArgv: [...process.execArgv, "--import", "tsx"] });
  globalThis.testServerProcess = server;
  const exited = once(server, "exit").then(() => Promise.reject(new Error("The test server did not start.")));
  const [[{ url, seedUrl }], styles] = await Promise.all([
    Promise.race([once(server, "message"), exited]),
    compileStyles(),
  ]);
  process.env.EXPO_PUBLIC_API_URL = url;
  process.env.TEST_SEED_URL = seedUrl;
  process.env.TEST_STYLES = JSON.stringify(styles);
};

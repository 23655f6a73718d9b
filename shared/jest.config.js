module.exports = {
  displayName: "shared",
  transform: { "\\.ts$": ["@swc/jest", { jsc: { target: "es2023" } }] },
  // In Jest's sandbox, each look-up of a global takes a hundred times as long as in plain Node.
  sandboxInjectedGlobals: ["Array", "Math", "Number", "Object", "String"],
};

module.exports = {
  displayName: "shared",
  transform: { "\\.ts$": ["@swc/jest", { jsc: { target: "es2023" } }] },
};

// PGlite imports its WebAssembly at run time, so run Jest with `node --experimental-vm-modules`.
module.exports = {
  displayName: "server",
  roots: ["<rootDir>/src"],
  transform: { "\\.ts$": ["@swc/jest", { jsc: { target: "es2023" } }] },
  testTimeout: 180_000,
};

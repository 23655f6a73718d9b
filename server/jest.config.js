const shared = require("../shared/jest.config");

// PGlite imports its WebAssembly at run time, so run Jest with `node --experimental-vm-modules`.
module.exports = { ...shared, displayName: "server", roots: ["<rootDir>/src"], testTimeout: 300_000 };

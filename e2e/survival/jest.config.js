const shared = require("../../shared/jest.config");

module.exports = {
  ...shared,
  displayName: "survival",
  globalTeardown: "<rootDir>/support/reportMissing.ts",
  testTimeout: 600_000,
  // Each file runs servers of its own.
  maxWorkers: 2,
};

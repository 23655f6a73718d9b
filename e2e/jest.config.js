const shared = require("../shared/jest.config");

module.exports = {
  ...shared,
  displayName: "e2e",
  testPathIgnorePatterns: ["<rootDir>/survival/"],
  testEnvironment: "<rootDir>/support/environment.ts",
  setupFilesAfterEnv: ["<rootDir>/support/matchers.ts"],
  testTimeout: 240_000,
  // Each file runs a database and a browser.
  maxWorkers: "50%",
};

const shared = require("../shared/jest.config");

module.exports = { ...shared, displayName: "server", roots: ["<rootDir>/src"], testTimeout: 300_000 };

const shared = require("../shared/jest.config");

module.exports = { ...shared, displayName: "scripts", testMatch: ["**/*.test.ts"] };

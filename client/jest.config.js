const ESM_PACKAGES = "supercluster|kdbush|@shopify/flash-list|";

function project(platform, testMatch) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    rootDir: __dirname,
    displayName: platform,
    testMatch,
    moduleNameMapper: {
      "\\.css$": "<rootDir>/testing/phone/styles.ts",
      "^@/(.*)$": "<rootDir>/$1",
      ...preset.moduleNameMapper,
    },
    // The code is tested as it ships, which is compiled.
    transform: Object.fromEntries(
      Object.entries(preset.transform).map(([files, use]) => [
        files,
        use[0] === "babel-jest"
          ? [use[0], { caller: { ...use[1].caller, supportsReactCompiler: true } }]
          : use,
      ]),
    ),
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ESM_PACKAGES}`),
    ),
    setupFilesAfterEnv: ["<rootDir>/testing/setup.ts"],
    // Timers move only when a test says so, while the server's answers still arrive.
    fakeTimers: { doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] },
  };
}

// Screens (.tsx) are tested as both phones, and plain logic (.ts) as one.
module.exports = {
  projects: [project("ios", ["**/*.test.tsx"]), project("android", ["**/*.test.ts?(x)"])],
  globalSetup: "<rootDir>/testing/server/start.js",
  globalTeardown: "<rootDir>/testing/server/stop.js",
  // With an empty cache, the first screen test waits for Babel.
  testTimeout: 300_000,
};

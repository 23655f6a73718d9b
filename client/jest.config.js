const ESM_PACKAGES = "supercluster|kdbush|@shopify/flash-list|";
const SCRIPTS = "\\.[jt]sx?$";

function project(platform, testMatch) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const { caller } = preset.transform[SCRIPTS][1];
  const babel = (traits) => [
    "<rootDir>/testing/babel.js",
    { caller: { ...caller, engine: "hermes", ...traits } },
  ];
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
    // Babel is told what Metro tells it, so the code is tested as it ships: only the app's own is compiled.
    transform: {
      "node_modules.+\\.[jt]sx?$": babel({ isNodeModule: true }),
      ...preset.transform,
      [SCRIPTS]: babel({ supportsReactCompiler: true }),
    },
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

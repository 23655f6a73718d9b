import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import prettier from "eslint-config-prettier";
import imports from "eslint-plugin-import";
import globals from "globals";
import typescript from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "**/{testing,__mocks__}/**", "**/jest.setup.*", "e2e/**"];

/** Each row of folders may import the rows below it, and never those above. */
const downwardOnly = (base, rows) =>
  rows.slice(1).map((row, index) => ({
    target: row.map((folder) => `${base}/${folder}`),
    from: rows.slice(0, index + 1).flatMap((above) => above.map((folder) => `${base}/${folder}`)),
  }));

const VIEWS = ["cards", "selectors", "map", "badges", "buttons"].map((kind) => `components/${kind}`);

const IMPORT_ZONES = [
  { target: "shared", from: ["client", "server"] },
  { target: "client", from: "server" },
  { target: "server", from: "client" },
  ...downwardOnly("shared", [["contracts"], ["rules"]]),
  ...downwardOnly("server/src", [
    ["routes"],
    ["controllers"],
    ["middlewares"],
    ["models"],
    ["db", "services"],
  ]),
  ...downwardOnly("client", [
    ["app"],
    ["components/screens"],
    ["components/finding", "components/forms"],
    ["components/layout"],
    ["components/header", "components/modals"],
    VIEWS,
    ["components/bases"],
    ["hooks"],
    ["actions"],
    ["data"],
    ["api"],
    ["stores"],
    ["services", "utils"],
  ]),
  {
    target: [...VIEWS, "components/bases"].map((folder) => `client/${folder}`),
    from: ["client/api", "client/stores"],
    message: "These components take props and give a view.",
  },
];

export default defineConfig(
  globalIgnores(["**/dist/", "data/", "**/.expo/", "client/{android,ios}/", "client/expo-env.d.ts"]),
  { files: ["client/**"], extends: [expo] },
  {
    extends: [imports.flatConfigs.recommended, imports.flatConfigs.typescript],
    languageOptions: { ecmaVersion: "latest", globals: globals.node },
    settings: {
      // By default, what was resolved is forgotten after 30 seconds, which is in the middle of a run.
      "import/cache": { lifetime: Infinity },
      "import/ignore": ["node_modules"],
      "import/internal-regex": "^@/",
      "import/resolver": { typescript: { project: `${import.meta.dirname}/client/tsconfig.json` } },
    },
    rules: {
      eqeqeq: ["error", "smart"],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-duplicates": "error",
      "import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling", "index"],
          pathGroups: [{ pattern: "@student-deals/**", group: "external" }],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // TypeScript checks these, and much faster.
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
    },
  },
  {
    files: TESTS,
    extends: [typescript.configs.recommended],
    languageOptions: { globals: globals.jest },
    rules: {
      "import/no-restricted-paths": "off",
      // jest.mock factories are hoisted above the imports.
      "@typescript-eslint/no-require-imports": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  prettier,
);

const { readFileSync } = require("node:fs");
const { dirname, join } = require("node:path");

const client = dirname(require.resolve("../package.json"));

/** The app's classes as NativeWind compiles them for a phone, which Metro does in a real build. */
exports.compileStyles = async () => {
  process.env.NATIVEWIND_OS = "ios";
  const config = require("tailwindcss/loadConfig")(join(client, "tailwind.config.js"));
  const content = [
    join(client, "components/**/*.tsx"),
    `!${join(client, "**/{*.web.tsx,*.test.tsx,leaflet/*}")}`,
  ];
  const { css } = await require("postcss")([require("tailwindcss")({ ...config, content })]).process(
    readFileSync(join(client, "global.css"), "utf8"),
    { from: undefined },
  );
  const { cssToReactNativeRuntime } = require("react-native-css-interop/dist/css-to-rn");
  const { cssToReactNativeRuntimeOptions } = require("nativewind/dist/metro/common");
  return cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
};

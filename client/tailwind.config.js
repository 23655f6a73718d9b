const defaults = require("tailwindcss/defaultTheme");

const { palette } = require("./config");

const REM = 16;
// As MAX_FONT_SCALE in AppText.
const MAX_FONT_SCALE = 1.3;

const inPixels = (size, growth = 1) => (size.endsWith("rem") ? `${parseFloat(size) * REM * growth}px` : size);
const fixed = (scale) =>
  Object.fromEntries(Object.entries(scale).map(([name, size]) => [name, inPixels(size)]));
const capped = (size) => `min(${size}, ${inPixels(size, MAX_FONT_SCALE)})`;

module.exports = {
  content: ["./components/**/*.tsx"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Otherwise every element on the web carries fifty variables, which makes each restyle several times slower.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    // Only text is in rem, so that a browser's large text grows nothing else, as on a phone.
    spacing: fixed(defaults.spacing),
    borderRadius: fixed(defaults.borderRadius),
    extend: {
      colors: palette,
      fontSize: Object.fromEntries(
        Object.entries(defaults.fontSize).map(([name, [size, { lineHeight }]]) => [
          `capped-${name}`,
          [capped(size), capped(lineHeight)],
        ]),
      ),
      maxWidth: { sm: "384px", md: "448px", column: "680px" },
      keyframes: { rise: { from: { transform: "translateY(100%)" } } },
      animation: { rise: "rise 180ms ease-out" },
    },
  },
};

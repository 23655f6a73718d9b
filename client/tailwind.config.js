const { palette } = require("./config");

module.exports = {
  content: ["./components/**/*.tsx"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: {
      colors: palette,
      maxWidth: { column: "680px" },
      keyframes: { rise: { from: { transform: "translateY(100%)" } } },
      animation: { rise: "rise 180ms ease-out" },
    },
  },
};

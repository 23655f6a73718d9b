const minify = require("metro-minify-terser");

const LETTERS = "etnrioaslucfdphmgvybwxkjqzSCETPROMAIDNLFUVBHWKGYJXZQ";

/** The nth short name: e, t, n, and after the single letters, ee, te, ne. */
const get = (n) =>
  LETTERS[n % LETTERS.length] + (n < LETTERS.length ? "" : get(Math.floor(n / LETTERS.length) - 1));

// Metro minifies each module alone, and Terser picks its letters anew each time. The same names in all of them
// make the download 3% smaller. It is a file because a function in the config cannot reach Metro's workers.
module.exports = ({ config, ...input }) =>
  minify({
    ...input,
    // Metro reserves seven common letters for the module's own parameters, which now get the same names anyway.
    reserved: [],
    config: { ...config, mangle: { ...config.mangle, nth_identifier: { get } } },
  });

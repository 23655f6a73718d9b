module.exports = {
  displayName: "shared",
  transform: { "\\.(ts|c?js)$": ["@swc/jest", { jsc: { target: "es2023" } }] },
  // These need ES modules. Jest's flag for those would have Node compile every package anew for each test file.
  transformIgnorePatterns: ["/node_modules/(?!@electric-sql/pglite/|osm-pbf-parser-node/)"],
  // In Jest's sandbox, each look-up of a global takes a hundred times as long as in plain Node.
  sandboxInjectedGlobals: ["Array", "Math", "Number", "Object", "String"],
};

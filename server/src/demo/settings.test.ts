import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { demoSettings } from "./settings";

let DATA_DIR;
beforeEach(() => (DATA_DIR = mkdtempSync(join(tmpdir(), "demo-"))));
afterEach(() => rmSync(DATA_DIR, { recursive: true }));

test.each([
  [[], "Iowa City, IA"],
  [["--near", "Ann Arbor, MI"], "Ann Arbor, MI"],
  [["--near", "portland", "maine"], "Portland, ME"],
  [["--near=47907"], "47907 West Lafayette, IN"],
])("%j puts the campus in %s", (args, name) => {
  expect(demoSettings(args, { DATA_DIR }).demoCampus.name).toBe(name);
});

test("an unknown place and production are refused before any file is touched", () => {
  expect(() => demoSettings(["--near", "Nowhereville"], { DATA_DIR })).toThrow(/"Nowhereville"/);
  expect(() => demoSettings([], { DATA_DIR, NODE_ENV: "production" })).toThrow(/NODE_ENV=production/);
  expect(readdirSync(DATA_DIR)).toEqual([]);
});

test("the port and host are kept, and the operator's database is not", () => {
  const env = { DATA_DIR, PORT: "4100", HOST: "::1", DATABASE_URL: "postgres://localhost/real" };
  expect(demoSettings([], env)).toMatchObject({ port: 4100, host: "::1", databaseUrl: null });
});

test("a finished demo's folder is emptied, and a running one's is left alone", () => {
  const photos = join(DATA_DIR, "demo/1/photos");
  mkdirSync(photos, { recursive: true });
  expect(demoSettings([], { DATA_DIR }).dataDir).toBe(join(DATA_DIR, "demo/1"));
  expect(existsSync(photos)).toBe(false);

  mkdirSync(photos, { recursive: true });
  expect(demoSettings([], { DATA_DIR }).dataDir).toBe(join(DATA_DIR, "demo/2"));
  expect(existsSync(photos)).toBe(true);
});

import { onPath, postgresProgram } from "./programs";

const hasPostgres = Boolean(process.env.TEST_DATABASE_URL);
const onLinux = process.platform === "linux";

/** What some tests need of this machine. `.ci/run` provides all of it. */
export const NEEDS = {
  postgres: { met: hasPostgres, tests: "The tests on PostgreSQL", need: "TEST_DATABASE_URL" },
  ownCluster: {
    met: hasPostgres && onLinux && Boolean(postgresProgram("pg_ctl")),
    tests: "The restart and backup tests",
    need: "TEST_DATABASE_URL, Linux and PostgreSQL's server programs",
  },
  caddy: {
    met: onLinux && Boolean(onPath("caddy")),
    tests: "The tests behind the proxy",
    need: "Linux and `caddy`",
  },
};

export const testWith = (need: keyof typeof NEEDS) => (NEEDS[need].met ? test : test.skip);

export function testOnEachDatabase(title: string, check: (kind: "embedded" | "PostgreSQL") => Promise<void>) {
  test(`${title} (embedded)`, () => check("embedded"));
  testWith("postgres")(`${title} (PostgreSQL)`, () => check("PostgreSQL"));
}

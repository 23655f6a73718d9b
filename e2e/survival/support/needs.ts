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

/** A test that needs PostgreSQL says so at the end of its name, by which `.ci/run` picks it. */
export function testWith(need: keyof typeof NEEDS) {
  const declare = NEEDS[need].met ? test : test.skip;
  const named = (title: string) => (need === "caddy" ? title : `${title} (PostgreSQL)`);
  return Object.assign((title, ...rest) => declare(named(title), ...rest), {
    each:
      (cases) =>
      (title, ...rest) =>
        declare.each(cases)(named(title), ...rest),
  });
}

export function testOnEachDatabase(title: string, check: (kind: "embedded" | "PostgreSQL") => Promise<void>) {
  test(`${title} (embedded)`, () => check("embedded"));
  testWith("postgres")(title, () => check("PostgreSQL"));
}

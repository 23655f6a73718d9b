import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { freePort } from "./ports";
import { postgresProgram } from "./programs";

function runProgram(name: string, args: string[]) {
  const program = postgresProgram(name);
  if (!program) throw new Error(`PostgreSQL's ${name} is not installed.`);
  // PostgreSQL refuses to run as root.
  const asUser = process.getuid() === 0 ? ["runuser", "--user=postgres", "--"] : [];
  const [command, ...rest] = [...asUser, program, ...args];
  return promisify(execFile)(command, rest, { cwd: tmpdir() });
}

/** A PostgreSQL server of the caller's own, which it may stop without disturbing other tests. */
export async function startCluster() {
  const folder = join(tmpdir(), `student-deals-${randomUUID()}`);
  const port = await freePort();
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;
  const control = (...args: string[]) => runProgram("pg_ctl", ["-D", folder, ...args]);
  const start = () => control("start", "-l", join(folder, "log"), "-o", options);

  await runProgram("initdb", [
    "-D",
    folder,
    "--username=postgres",
    "--auth=trust",
    "--encoding=UTF8",
    "--locale=C.UTF-8",
    "--no-sync",
  ]);
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop: (mode: "fast" | "immediate") => control("stop", "-m", mode),
    async remove() {
      // It may be stopped already.
      await control("stop", "-m", "immediate").catch(() => undefined);
      await rm(folder, { recursive: true, force: true });
    },
  };
}

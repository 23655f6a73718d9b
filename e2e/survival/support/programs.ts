import { globSync } from "tinyglobby";
import which from "which";

export const onPath = (name: string) => which.sync(name, { nothrow: true });

/** Debian keeps PostgreSQL's server programs off the PATH. */
export const postgresProgram = (name: string) =>
  onPath(name) ?? globSync(`/usr/lib/postgresql/*/bin/${name}`, { absolute: true }).sort().at(-1);

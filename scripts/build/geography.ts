import { join } from "node:path";

import { run } from "../run";
import { type BuildStep, DIST } from "./step";

export const geography: BuildStep = {
  name: "geography",
  inputs: ["server/scripts/**", "server/src/services/geography/*"],
  output: join(DIST, "geo"),
  make: () => run(process.execPath, ["--import=tsx", "server/scripts/build-geo.ts"]),
};

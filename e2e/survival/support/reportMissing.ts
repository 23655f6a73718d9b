import { NEEDS } from "./needs";

export default function reportMissing() {
  for (const { met, tests, need } of Object.values(NEEDS)) {
    if (!met) console.error(`${tests} did not run. They need ${need}.`);
  }
}

import axe from "axe-core";

import type { Phone } from "./phone";

/** What axe finds wrong with the screen as it stands. */
export async function violations({ page }: Phone) {
  // React Native's web modal takes its role a render after it appears.
  await page.locator("[aria-modal]:not([role])").waitFor({ state: "detached" });
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const results: axe.AxeResults = await page.evaluate(`axe.run({ resultTypes: ["violations"] })`);
  return results.violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id} in ${html.slice(0, 200)}`),
  );
}

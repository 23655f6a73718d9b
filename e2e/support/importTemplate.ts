import { join } from "node:path";

import { importDeals } from "../../server/src/commands/importDeals";
import type { TestServer } from "../../server/src/testing/testServer";

/** Imports the sheet that the docs offer to operators. */
export async function importTemplate({ context }: TestServer) {
  const log = jest.spyOn(console, "log").mockImplementation();
  await importDeals.run({
    file: join(__dirname, "../../docs/deals-template.csv"),
    flags: new Set(),
    withDatabase: (work) => work(context),
  });
  log.mockRestore();
}

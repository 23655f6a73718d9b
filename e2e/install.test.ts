import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { mkdir, readFile, symlink } from "node:fs/promises";
import { dirname, join } from "node:path";
import { promisify } from "node:util";

import { ROOT } from "../scripts/run";
import { CAMPUS } from "../server/src/testing/client";
import { launch, newFolder, whenServing } from "./survival/support/processes";

const run = promisify(execFile);

/** Unpacks the tarball outside the checkout. Its dependencies are linked, so that the test needs no registry. */
async function installTarball() {
  const folder = await newFolder();
  // `npm test` has built it already.
  const packing = await run("npm", ["pack", "--ignore-scripts", "--silent", "--pack-destination", folder], {
    cwd: ROOT,
  });
  await run("tar", ["-xzf", packing.stdout.trim()], { cwd: folder });
  const { bin, dependencies } = JSON.parse(await readFile(join(folder, "package/package.json"), "utf8"));
  for (const name of Object.keys(dependencies)) {
    const link = join(folder, "node_modules", name);
    await mkdir(dirname(link), { recursive: true });
    await symlink(join(ROOT, "node_modules", name), link, "junction");
  }
  return join(folder, "package", bin["student-deals"]);
}

test("`student-deals` from the tarball serves the app and finds a posted deal", async () => {
  const home = await newFolder();
  const server = await whenServing(
    launch(await installTarball(), [], { PORT: "0" }, home),
    join(home, "data"),
  );

  const page = await server.guest.get("/list").accept("html").expect(200);
  const [, script] = /<script[^>]* src="\/([^"]+)"/.exec(page.text);
  const worker = await server.guest.get("/sw.js").expect(200);
  const precached = Array.from(worker.text.matchAll(/\{url:"(.*?)"/g), ([, path]) => path);
  expect(precached).toEqual(expect.arrayContaining(["index.html", script, expect.stringMatching(/\.ttf$/)]));
  for (const path of [...precached, "basemap/4/4/5"]) await server.guest.get(`/${path}`).expect(200);

  const deal = await (await server.signIn()).postDeal();
  const { sections } = await server.guest.read("/deals", { ...CAMPUS, radius: 1 });
  expect(sections).toMatchObject([{ restaurant: { address: "Ann Arbor, MI" }, deals: [{ id: deal.id }] }]);
  expect(await server.stop("SIGTERM")).toBe(0);
});

test("`npm start` keeps its data where the user stands, and passes on signals and exit codes", async () => {
  const home = await newFolder();
  const start = (PORT) =>
    launch(
      "npm",
      ["start", "--prefix", ROOT],
      { ...process.env, DATA_DIR: "", DATABASE_URL: "", PORT },
      home,
    );

  const refused = start("none");
  expect(await refused.exited).toBe(1);
  expect(refused.output()).toContain("Bad setting PORT");

  const server = await whenServing(start("0"), join(home, "data"));
  expect(existsSync(join(home, "data/database"))).toBe(true);
  expect(await server.stop("SIGTERM")).toBe(0);
});

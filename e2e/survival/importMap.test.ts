import { readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { project } from "../../server/src/services/geography/basemapData";
import { CAMPUS } from "../../server/src/testing/client";
import { addRestaurant, smallMap, toPbf } from "../../server/src/testing/maps";
import { testWith } from "./support/needs";
import { launchServer, newFolder, newStorage, startProcess } from "./support/processes";

const [x, y] = Object.values(project(CAMPUS)).map((share) => Math.floor(share * 2 ** 14));
const readTile = async ({ guest }) => String(await guest.read(`/basemap/14/${x}/${y}`));

async function run(settings, ...args) {
  const command = launchServer(settings, args);
  return { code: await command.exited, output: command.output() };
}

async function writeFileOf(contents) {
  const file = join(await newFolder(), "campus.osm.pbf");
  await writeFile(file, contents);
  return file;
}

function writeMap() {
  const map = smallMap();
  addRestaurant(map, "Taco Spot");
  return writeFileOf(toPbf(map));
}

testWith("postgres")(
  "running servers show a map at once, and two imports at a time add nothing twice",
  async () => {
    const storage = await newStorage("PostgreSQL");
    const servers = await Promise.all([startProcess(storage), startProcess(storage)]);
    for (const server of servers) expect(await readTile(server)).not.toContain("College Ave");

    const file = await writeMap();
    const imports = await Promise.all([run(storage, "import-map", file), run(storage, "import-map", file)]);
    expect(imports.map(({ code }) => code)).toEqual([0, 0]);
    for (const server of servers) {
      expect(await readTile(server)).toContain("College Ave");
      expect((await server.guest.read("/app-settings")).streetAreas).toHaveLength(1);
      expect(
        (await server.guest.read("/places", { q: "taco spot", kind: "restaurant" })).places,
      ).toHaveLength(1);
    }
  },
);

test("on the embedded database, it asks for the server to be stopped", async () => {
  const [storage, file] = [await newStorage(), await writeMap()];
  const server = await startProcess(storage);
  expect(await run(storage, "import-map", file)).toEqual({
    code: 1,
    output: expect.stringContaining("Stop the server"),
  });

  await server.stop("SIGTERM");
  expect(await run(storage, "import-map", file)).toEqual({
    code: 0,
    output: expect.stringMatching(/Restaurants +1 added/),
  });
  expect(await readTile(await startProcess(storage))).toContain("College Ave");
});

test("help, misuse and bad files say what is what, and touch no data", async () => {
  const storage = { DATA_DIR: await newFolder() };
  const cases = [
    [["--help"], 0, "student-deals import-map FILE"],
    [["import-map", "--help"], 0, "30 MB"],
    [["import-maps"], 2, 'There is no command "import-maps"'],
    [["import-map"], 2, "Name the file"],
    [["import-map", "a.osm", "--dry-run"], 2, "--dry-run"],
    [["import-map", "nowhere.osm"], 1, "There is no file at nowhere.osm"],
    [["import-map", await writeFileOf("")], 1, "is empty"],
    [["import-map", await writeFileOf("restaurant,deal")], 1, "is not an OpenStreetMap extract"],
  ];
  for (const [args, code, words] of cases) {
    expect(await run(storage, ...args)).toEqual({ code, output: expect.stringContaining(words) });
  }
  expect(await readdir(storage.DATA_DIR)).toEqual([]);
});

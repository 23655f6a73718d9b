import { MAP_LIMITS } from "../mapImport/osm/readExtract";
import { prepareMap } from "../mapImport/prepareMap";
import { type NewMap, saveMap } from "../models/maps/saveMap";
import type { Command } from "./command";
import { withProgress } from "./progress";

const PREPARING_SHARE = 0.7;

function summarize({ landmarks }: NewMap, { added, known, dropped }: Awaited<ReturnType<typeof saveMap>>) {
  const count = (kind: string) => landmarks.filter((landmark) => landmark.kind === kind).length;
  return [
    "The map is in. Visitors see it when they next open the app.",
    `  Campus       ${landmarks.find(({ isMain }) => isMain)?.name ?? "none found"}`,
    `  Restaurants  ${added} added, ${known} already known${dropped > 0 ? `, ${dropped} outdated and removed` : ""}`,
    `  Halls        ${count("hall")}`,
    `  Streets      ${count("street")}`,
    `  Addresses    ${count("address")}`,
  ].join("\n");
}

export const importMap: Command = {
  summary: "Add the streets, restaurants and landmarks of an OpenStreetMap extract.",
  help: `FILE is an .osm.pbf of up to ${MAP_LIMITS.pbfMegabytes} MB, or an .osm of up to ${MAP_LIMITS.xmlMegabytes} MB such as Export on
openstreetmap.org saves. It may be up to ${MAP_LIMITS.milesAcross} miles across. Import one file for each campus.
A later file replaces the area that it covers, and every deal stays.`,

  async run({ file, withDatabase }) {
    const summary = await withProgress(async (report) => {
      const map = await prepareMap(file, (step, share) => report(step, share * PREPARING_SHARE));
      report("Saving", PREPARING_SHARE);
      return summarize(map, await withDatabase((store) => saveMap(store, map)));
    });
    console.log(summary);
  },
};

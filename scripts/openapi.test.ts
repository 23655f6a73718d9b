import { readFileSync } from "node:fs";

import { ENDPOINTS } from "@student-deals/shared/contracts/everyEndpoint";

import written from "../docs/openapi.json";
import { describeApi } from "./openapi";

test("docs/openapi.json is current (`npm run openapi` writes it)", () => {
  expect(written).toEqual(JSON.parse(describeApi()));
});

test("every reference in it leads somewhere", () => {
  const targets = Array.from(describeApi().matchAll(/"\$ref":"#\/(.*?)"/g), ([, path]) => path.split("/"));
  expect(targets.length).toBeGreaterThan(ENDPOINTS.length);
  for (const path of targets) expect(written).toHaveProperty(path);
});

test("docs/api.md names every route", () => {
  const page = readFileSync(`${__dirname}/../docs/api.md`, "utf8");
  const routes = ENDPOINTS.map(({ method, path }) => `\`${method.toUpperCase()} ${path}\``);
  expect(routes.filter((route) => !page.includes(route))).toEqual([]);
});

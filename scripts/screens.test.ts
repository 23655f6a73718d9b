import { ENDPOINTS, pathPattern } from "@student-deals/shared/contracts/everyEndpoint";
import { globSync } from "tinyglobby";

test("no screen has the address of an API route, which would answer in its place after a reload", () => {
  const screens = globSync("**/[^_+]*.tsx", { cwd: `${__dirname}/../client/app` }).map(
    (file) => `/${file.replace(/\(\w+\)\/|(\/?index)?\.tsx$/g, "")}`,
  );
  expect(screens).toEqual(expect.arrayContaining(["/", "/list", "/deal/[id]"]));
  const routes = ENDPOINTS.filter(({ method }) => method === "get").map(pathPattern);
  expect(screens.filter((screen) => routes.some((route) => route.test(screen)))).toEqual([]);
});

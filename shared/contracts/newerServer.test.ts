import * as z from "zod";

import { dealsApi } from "./deals";
import { ENDPOINTS } from "./everyEndpoint";
import { findingApi } from "./finding";
import { moderationApi } from "./moderation";

/** Every enum in a schema, with the schema that reads it. */
function enumsIn(schema, path, reader = schema) {
  if (schema instanceof z.ZodEnum) return [{ path, reader, values: schema.options }];
  if (schema instanceof z.ZodPipe) return enumsIn(schema.out, path, reader);
  if (schema instanceof z.ZodObject)
    return Object.entries(schema.shape).flatMap(([key, field]) => enumsIn(field, `${path}.${key}`));
  return "unwrap" in schema ? enumsIn(schema.unwrap(), path) : [];
}

const responseEnums = ENDPOINTS.flatMap(({ name, response }) => (response ? enumsIn(response, name) : []));

test("every enum in a response reads a value from a newer server as one that it knows", () => {
  expect(responseEnums.map(({ path }) => path)).toContain("sections.sections.deals.category");
  const strict = responseEnums.filter(({ reader, values }) => !values.includes(reader.safeParse("new").data));
  expect(strict.map(({ path }) => path)).toEqual([]);
});

test("a known value is kept, a new category is Other, and a missing one is still an error", () => {
  const { category } = dealsApi.read.response.shape.deal.shape;
  expect(["coffee", "brunch"].map((value) => category.parse(value))).toEqual(["coffee", "other"]);
  expect(category.safeParse(undefined).success).toBe(false);
});

test("requests stay strict", () => {
  const area = { lat: 40, lng: -86, radius: 5 };
  expect(findingApi.pins.query.safeParse({ ...area, category: "coffee" }).success).toBe(true);
  expect(findingApi.pins.query.safeParse({ ...area, category: "brunch" }).success).toBe(false);
  expect(dealsApi.edit.body.safeParse({ category: "brunch" }).success).toBe(false);
  expect(moderationApi.report.body.safeParse({ dealId: "1", reason: "new" }).success).toBe(false);
});

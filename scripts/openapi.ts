import type { Endpoint } from "@student-deals/shared/contracts/endpoint";
import { ENDPOINTS } from "@student-deals/shared/contracts/everyEndpoint";
import { deal, errorBody, listedDeal, restaurant, user } from "@student-deals/shared/contracts/shapes";
import * as z from "zod";

import manifest from "../package.json";

const SHAPES = { Deal: deal, ListedDeal: listedDeal, Restaurant: restaurant, User: user, Error: errorBody };

const componentUri = (name: string) => `#/components/schemas/${name}`;
const json = (schema: object) => ({ "application/json": { schema } });

/** Drops what only repeats `format` or `type`, and what belongs to a schema that stands alone. */
const tidy = (key: string, value: unknown) =>
  key === "$schema" || key === "$id" || Math.abs(Number(value)) === Number.MAX_SAFE_INTEGER
    ? undefined
    : value;
const override: z.core.ToJSONSchemaParams["override"] = ({ jsonSchema }) => {
  if (jsonSchema.format) delete jsonSchema.pattern;
  // Answers may gain fields.
  if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
};

const inputSchema = (schema: z.ZodType) => z.toJSONSchema(schema, { io: "input", override });

/** Answers are converted together, so that they refer to the shared shapes. */
function outputSchemas() {
  const registry = z.registry<{ id: string }>();
  for (const [id, shape] of Object.entries(SHAPES)) registry.add(shape, { id });
  for (const { group, name, response } of ENDPOINTS) {
    if (response && !registry.has(response)) registry.add(response, { id: `${group}.${name}` });
  }
  const { schemas } = z.toJSONSchema(registry, { uri: componentUri, override });
  return {
    schemas,
    refTo: (schema: z.ZodType) => ({ $ref: componentUri(String(registry.get(schema)?.id)) }),
  };
}

// The contracts describe JSON only, so the rest is told here, by operation.
const OTHER_BODIES: Record<string, object> = {
  "deals.uploadPhoto": {
    "multipart/form-data": {
      schema: {
        type: "object",
        required: ["photo"],
        properties: { photo: { contentMediaType: "image/jpeg" } },
      },
    },
  },
};
const OTHER_ANSWERS: Record<string, object> = {
  "deals.photo": { "image/jpeg": {} },
  "service.basemap": { "image/svg+xml": {} },
};
const RETRYABLE = ["deals.post", "deals.vote"];

function parametersOf({ path, query }: Endpoint, operationId: string) {
  const text = { type: "string" };
  const { properties = {}, required = [] } = query ? inputSchema(query) : {};
  return [
    ...Array.from(path.matchAll(/:(\w+)/g), ([, name]) => ({
      name,
      in: "path",
      required: true,
      schema: text,
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: "query",
      required: required.includes(name),
      // A list is one value, with commas.
      explode: false,
      schema,
    })),
    ...(RETRYABLE.includes(operationId) ? [{ name: "Idempotency-Key", in: "header", schema: text }] : []),
  ];
}

/** The API as OpenAPI 3.1, in JSON. */
export function describeApi() {
  const { schemas, refTo } = outputSchemas();
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of ENDPOINTS) {
    const { group, name, method, path, summary, body, response, status } = endpoint;
    const operationId = `${group}.${name}`;
    const content = body ? json(inputSchema(body)) : OTHER_BODIES[operationId];
    (paths[path.replace(/:(\w+)/g, "{$1}")] ??= {})[method] = {
      operationId,
      tags: [group],
      summary,
      parameters: parametersOf(endpoint, operationId),
      requestBody: content && { required: true, content },
      responses: {
        [status]: {
          description: "Success",
          content: response ? json(refTo(response)) : OTHER_ANSWERS[operationId],
        },
        default: { $ref: "#/components/responses/Refusal" },
      },
    };
  }
  const document = {
    openapi: "3.1.0",
    info: { title: "Student Restaurant Deals", version: manifest.version, description: manifest.description },
    security: [{}, { session: [] }, { device: [] }],
    paths,
    components: {
      schemas,
      responses: { Refusal: { description: "A refusal or a fault", content: json(refTo(errorBody)) } },
      securitySchemes: {
        session: { type: "http", scheme: "bearer" },
        device: { type: "apiKey", in: "header", name: "X-Device-Id" },
      },
    },
  };
  return JSON.stringify(document, tidy);
}

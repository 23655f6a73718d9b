import type * as z from "zod";

/** One route of the API. The server mounts it, the app calls it, and the OpenAPI page describes it. */
export interface Endpoint {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** Express style, such as `/deals/:id`. */
  path: string;
  summary: string;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Left out when the answer has no JSON body. */
  response?: z.ZodType;
  status: 200 | 201 | 202 | 204;
}

export const endpoint = <const Definition extends Endpoint>(definition: Definition) => definition;

type PathNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | PathNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type PathOf<E extends Endpoint> = Record<PathNames<E["path"]>, string>;
export type QueryOf<E extends Endpoint> = E extends { query: z.ZodType } ? z.output<E["query"]> : undefined;
export type BodyOf<E extends Endpoint> = E extends { body: z.ZodType } ? z.output<E["body"]> : undefined;
export type ResponseOf<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E["response"]>
  : undefined;

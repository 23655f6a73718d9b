import type { BodyOf, Endpoint, PathOf, QueryOf, ResponseOf } from "@student-deals/shared/contracts/endpoint";
import type { User } from "@student-deals/shared/contracts/shapes";
import type { Request, Response } from "express";

import type { Context } from "../context";

/** A request, checked against its contract. */
export interface Call<E extends Endpoint, Caller> {
  context: Context;
  caller: Caller;
  path: PathOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  request: Request;
  response: Response;
}

/** The reply when the caller is known to hold the answer already. */
export const NOT_MODIFIED = Symbol("not modified");

type Reply<E extends Endpoint> =
  ResponseOf<E> extends undefined
    ? Promise<void> | undefined
    : ResponseOf<E> | Promise<ResponseOf<E> | typeof NOT_MODIFIED>;

/** Gives the contract's response. One that answers with a file sends it by itself. */
export type Controller<E extends Endpoint, Caller = User> = (call: Call<E, Caller>) => Reply<E>;

import { notFound, type EntityName } from "../errors";

const LARGEST_SERIAL = 2 ** 31 - 1;

export const isSerial = (id: string) => /^[1-9]\d*$/.test(id) && Number(id) <= LARGEST_SERIAL;
export const isUuid = (id: string) => /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(id);

/** Ids are opaque to clients, so one of the wrong form is just one that does not exist. */
export function parseId(thing: EntityName, id: string): number {
  if (!isSerial(id)) throw notFound(thing);
  return Number(id);
}

export function parseUserId(id: string): string {
  if (!isUuid(id)) throw notFound("user");
  return id;
}

export const validIds = (ids: string[]) => ids.filter(isSerial).map(Number);

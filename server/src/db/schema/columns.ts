import { customType, timestamp } from "drizzle-orm/pg-core";

export const instant = () => timestamp({ withTimezone: true, precision: 3 });
export const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" });
export const int4multirange = customType<{ data: string }>({ dataType: () => "int4multirange" });
export const xid8 = customType<{ data: string }>({ dataType: () => "xid8" });

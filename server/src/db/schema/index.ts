export * from "./accounts";
export * from "./deals";
export * from "./files";
export * from "./finding";
export * from "./maps";
export * from "./marks";
export * from "./moderation";
export * from "./upgrades";

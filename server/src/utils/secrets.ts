import { createHash, randomBytes, randomInt } from "node:crypto";

export const newToken = () => randomBytes(32).toString("base64url");

export const randomDigits = (count: number) => String(randomInt(10 ** count)).padStart(count, "0");

export const digest = (text: string) => createHash("sha256").update(text).digest("hex");

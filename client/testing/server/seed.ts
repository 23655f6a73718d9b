import { exchange } from "../phone/network";
import type { Seeding } from "./main";

/** Runs the steps of main.ts in the server's process. */
export const seed = new Proxy({} as Seeding, {
  get:
    (_, step) =>
    async (...args: unknown[]) => {
      const { status, body } = await exchange(
        "POST",
        process.env.TEST_SEED_URL,
        {},
        JSON.stringify({ step, args }),
      );
      if (status !== 200) throw new Error(`Seeding ${String(step)} failed. ${body}`);
      return JSON.parse(body);
    },
});

/** A deal at a restaurant this many thousandths of a degree (about 110 m each) north of `campus`. */
export const dealAt = (campus, name: string, north = 0, fields: object = {}) => ({
  title: `Deal at ${name}`,
  restaurant: { name, lat: campus.lat + north / 1000, lng: campus.lng },
  ...fields,
});

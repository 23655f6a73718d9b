import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";

import { REPORTS_TO_HOLD } from "@student-deals/shared/rules/limits";

import { movableClock } from "../../../server/src/testing/clock";
import { type GoogleStandIn, startGoogleStandIn } from "../../../server/src/testing/google";
import { startTestServer, type TestServer } from "../../../server/src/testing/testServer";

/** What tests set up beside the app. Everything but signing in goes through the public API. */
function seeding(server: TestServer, google: GoogleStandIn) {
  let campuses = 0;
  return {
    /** Tests share the database, so each works at a place of its own, 70 miles from the last. */
    async campus() {
      const index = campuses++;
      return { lat: 30 + Math.floor(index / 20), lng: -120 + 2 * (index % 20) };
    },
    async session(email?: string) {
      const { token, user } = await server.signIn(email);
      return { token, user };
    },
    async linkToken(email: string) {
      return (await server.newestLink(email)).searchParams.get("token");
    },
    link: async (email: string) => (await server.newestLink(email)).href,
    code: server.newestCode,
    googleToken: async (email: string) => google.idTokenOf(email, { aud: "phone-client" }),
    async deals(bodies: object[], token?: string) {
      const deals = [];
      for (const body of bodies)
        deals.push(await (token ? server.withToken(token) : await server.signIn()).postDeal(body));
      return deals;
    },
    async officialDeal(restaurant: object) {
      const owner = await server.signInOwner(restaurant);
      return owner.postDeal({ restaurantId: owner.user.restaurantId });
    },
    async vote(deal: { id: string }, kind: string, token?: string) {
      await (token ? server.withToken(token) : await server.signIn()).vote(deal, kind).expect(200);
    },
    /** Any call, which must succeed. */
    async send(method: "post" | "put" | "patch" | "delete", path: string, token: string, body?: object) {
      const response = await server.withToken(token).send(method, path, body);
      if (!response.ok) throw new Error(response.text);
    },
    async hold(deal: { id: string }) {
      for (const reporter of await server.signInMany(REPORTS_TO_HOLD))
        await reporter.report(deal).expect(204);
    },
    query: server.query,
    read: (path: string, token?: string) => (token ? server.withToken(token) : server.guest).read(path),
  };
}

export type Seeding = ReturnType<typeof seeding>;

async function main() {
  const google = await startGoogleStandIn();
  const server = await startTestServer({
    clock: movableClock(),
    googleKeysUrl: google.keysUrl,
    env: { CONTACT_EMAIL: "help@example.edu", GOOGLE_CLIENT_IDS: `${google.clientId},phone-client` },
  });
  const steps = seeding(server, google);
  const desk = createServer(async (request, response) => {
    const { step, args } = await json(request);
    try {
      response.end(JSON.stringify((await steps[step](...args)) ?? null));
    } catch (error) {
      response.writeHead(500).end(String(error));
    }
  }).listen(0, "127.0.0.1");
  await once(desk, "listening");
  process.once("disconnect", () => server.close().finally(() => process.exit()));
  process.send({ url: server.url, seedUrl: `http://127.0.0.1:${(desk.address() as AddressInfo).port}` });
}

void main();

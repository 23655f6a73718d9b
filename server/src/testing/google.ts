import { generateKeyPairSync, sign } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

const CLIENT_ID = "web-client";

/** Serves a public key on loopback and signs ID tokens with its pair, as Google does. */
export async function startGoogleStandIn({ keysLastSeconds = 3600 } = {}) {
  const { publicKey, privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const keys = JSON.stringify({ local: publicKey.export({ type: "spki", format: "pem" }) });
  const headers = {
    "Content-Type": "application/json",
    "Cache-Control": `max-age=${keysLastSeconds}`,
    Connection: "close",
  };
  /** While `onHang` is set, it is called in place of an answer. */
  const faults: { isDown?: boolean; onHang?: () => void } = {};
  const server = createServer((_request, response) =>
    faults.onHang ? faults.onHang() : response.writeHead(faults.isDown ? 404 : 200, headers).end(keys),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    clientId: CLIENT_ID,
    keysUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    faults,
    idTokenOf(email: string, otherClaims: object = {}, key = privateKey) {
      const now = Math.floor(Date.now() / 1000);
      const claims = {
        iss: "https://accounts.google.com",
        aud: CLIENT_ID,
        iat: now - 1000,
        exp: now + 1000,
        email,
        email_verified: true,
        hd: email.split("@")[1],
        ...otherClaims,
      };
      const signed = [{ alg: "RS256", kid: "local" }, claims]
        .map((part) => Buffer.from(JSON.stringify(part)).toString("base64url"))
        .join(".");
      return `${signed}.${sign("sha256", Buffer.from(signed), key).toString("base64url")}`;
    },
    close: () => server.close().closeAllConnections(),
  };
}

export type GoogleStandIn = Awaited<ReturnType<typeof startGoogleStandIn>>;

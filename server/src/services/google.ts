import { email } from "@student-deals/shared/contracts/fields";
import type { OAuth2Client } from "google-auth-library";
import * as z from "zod";

import { RequestError } from "../errors";
import { SERVICE_DEADLINE_MS, withinDeadline } from "./deadline";

/** Gives the verified email address in a Google ID token. */
export type GoogleVerifier = (idToken: string) => Promise<string>;

const ISSUERS = ["accounts.google.com", "https://accounts.google.com"];
// Google vouches for an address only while it hosts it: at Gmail, or in an organisation (`hd`). Any other was
// verified once, perhaps by someone who has since lost it.
const verifiedClaims = z
  .object({ email, email_verified: z.literal(true), hd: z.string().optional() })
  .refine(({ email: address, hd }) => hd || /@(gmail|googlemail)\.com$/.test(address));

/** The library is large, so a server without Google sign-in never loads it. */
async function createClient(keysUrl?: string) {
  const google = await import("google-auth-library");
  return new google.OAuth2Client({
    endpoints: keysUrl ? { oauth2FederatedSignonPemCertsUrl: keysUrl } : {},
    transporterOptions: { timeout: SERVICE_DEADLINE_MS, fetchImplementation: fetch },
  });
}

export function createGoogleVerifier(clientIds: string[], keysUrl?: string): GoogleVerifier {
  let loading: Promise<OAuth2Client> | undefined;

  return async (idToken) => {
    if (clientIds.length === 0) {
      throw new RequestError(403, "google_off", "Google sign-in isn't set up here. Use an email link.");
    }
    const client = await (loading ??= createClient(keysUrl));
    // The two halves of `verifyIdToken`, so that an outage is not taken for a bad token.
    const { certs } = await withinDeadline(client.getFederatedSignonCertsAsync()).catch((cause: unknown) => {
      throw new RequestError(503, "google_down", "We can't reach Google right now. Try an email link.", {
        cause,
      });
    });
    const ticket = await client
      .verifySignedJwtWithCertsAsync(idToken, certs, clientIds, ISSUERS)
      .catch(() => {
        throw new RequestError(401, "google_refused", "Google sign-in didn't go through. Try again.");
      });
    const claims = verifiedClaims.safeParse(ticket.getPayload());
    if (!claims.success) {
      throw new RequestError(
        401,
        "google_unverified",
        "Google can't confirm that this email address is yours. Use an email link.",
      );
    }
    return claims.data.email;
  };
}

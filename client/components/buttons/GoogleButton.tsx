import { type AuthRequest, type AuthSessionResult, exchangeCodeAsync } from "expo-auth-session";
import { discovery, useIdTokenAuthRequest } from "expo-auth-session/providers/google";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { useState } from "react";

import { Button } from "../bases/Button";

// On the web, Google's popup comes back to this same screen, which hands its answer to the opener.
maybeCompleteAuthSession();

/** Null when the user backs out. The web is given the token, and a phone a code to exchange for it. */
async function idTokenFrom(result: AuthSessionResult, request: AuthRequest): Promise<string | null> {
  if (result.type === "error") throw new Error("Google refused.");
  if (result.type !== "success") return null;
  const { id_token: given, code = "" } = result.params;
  if (given) return given;
  const { clientId, redirectUri, codeVerifier = "" } = request;
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } },
    discovery,
  );
  if (!idToken) throw new Error("Google gave no ID token.");
  return idToken;
}

interface GoogleButtonProps {
  /** The hook throws without one, so the button is mounted only when there is one. */
  clientId: string;
  busy: boolean;
  /** False keeps Google closed, as when the form is incomplete. */
  mayStart: () => boolean;
  onToken: (idToken: string) => void;
  onFailure: (error: Error) => void;
}

export function GoogleButton({ clientId, busy, mayStart, onToken, onFailure }: GoogleButtonProps) {
  const [isAsking, setAsking] = useState(false);
  const [request, , prompt] = useIdTokenAuthRequest(
    // The hook's own exchange never reports a failure.
    { clientId, selectAccount: true, shouldAutoExchangeCode: false },
    { path: "sign-in" },
  );

  async function signIn() {
    if (!request || !mayStart()) return;
    setAsking(true);
    try {
      const idToken = await idTokenFrom(await prompt(), request);
      if (idToken) onToken(idToken);
    } catch (cause) {
      onFailure(new Error("Google sign-in didn't work. Try again, or use an email link.", { cause }));
    }
    setAsking(false);
  }

  return (
    <Button
      variant="outline"
      icon="logo-google"
      label="Continue with Google"
      disabled={!request}
      busy={busy || isAsking}
      onPress={signIn}
    />
  );
}

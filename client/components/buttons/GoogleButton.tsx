import { useIdTokenAuthRequest } from "expo-auth-session/providers/google";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { useEffect, useEffectEvent } from "react";

import { Button } from "../bases/Button";

// On the web, Google's popup comes back to this same screen, which hands its answer to the opener.
maybeCompleteAuthSession();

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
  const [request, response, prompt] = useIdTokenAuthRequest(
    { clientId, selectAccount: true },
    { path: "sign-in" },
  );

  // On phones the token comes with a later response, once the code has been exchanged.
  const report = useEffectEvent(() => {
    if (response?.type === "success" && response.params.id_token) onToken(response.params.id_token);
    if (response?.type === "error")
      onFailure(new Error("Google sign-in didn't work. Try again, or use an email link."));
  });
  useEffect(() => report(), [response]);

  return (
    <Button
      look="plain"
      icon="logo-google"
      label="Continue with Google"
      disabled={!request}
      busy={busy}
      onPress={() => mayStart() && prompt().catch(onFailure)}
    />
  );
}

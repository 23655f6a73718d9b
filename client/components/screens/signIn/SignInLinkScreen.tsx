import { useMutation } from "@tanstack/react-query";
import { openURL } from "expo-linking";
import { useLocalSearchParams } from "expo-router";
import { Platform } from "react-native";

import { replaceLink, signInByLink } from "@/actions/signIn";
import { isClientError } from "@/api/errors";
import { APP_SCHEME } from "@/config";
import { useLeaveWhen } from "@/hooks/account/useLeaveWhen";
import { isPhoneBrowser } from "@/services/browser";
import { showFailure } from "@/stores/overlays";

import { Button } from "../../bases/Button";
import { FailureNote } from "../../bases/Callout";
import { EmptyView } from "../../bases/EmptyView";
import { ScrollColumn } from "../../bases/ScrollColumn";
import { Page } from "../../layout/Page";

/** Only a tap spends the link, so a mail scanner that opens this page uses nothing up. */
function LinkActions({ token, isForApp }: { token: string; isForApp: boolean }) {
  const signingIn = useMutation({ mutationFn: () => signInByLink(token) });
  const replacing = useMutation({ mutationFn: () => replaceLink(token), onError: showFailure });
  useLeaveWhen(signingIn.data === true);
  const signIn = { busy: signingIn.isPending, onPress: () => signingIn.mutate() };
  const openApp = () => openURL(`${APP_SCHEME}://sign-in/link?token=${encodeURIComponent(token)}`);

  if (isClientError(signingIn.error)) {
    return (
      <EmptyView icon="key-outline" title="That link didn't work">
        <FailureNote error={signingIn.error} />
        <Button label="Get a new link" busy={replacing.isPending} onPress={() => replacing.mutate()} />
      </EmptyView>
    );
  }
  if (isForApp) {
    const message = isPhoneBrowser()
      ? "You asked for this link in the app. If it doesn't open, type the mail's code into it."
      : "You asked for this link in the app. Type the mail's code into it on your phone.";
    return (
      <EmptyView icon="key-outline" title="Finish in the app" message={message}>
        <FailureNote error={signingIn.error} />
        {isPhoneBrowser() && <Button label="Open the app" onPress={openApp} />}
        <Button variant="text" label="Sign in to this browser instead" {...signIn} />
      </EmptyView>
    );
  }
  return (
    <EmptyView
      icon="key-outline"
      title="One more tap"
      message="Your link works once, so use it where you want to be signed in."
    >
      <FailureNote error={signingIn.error} />
      <Button label="Finish signing in" {...signIn} />
      {isPhoneBrowser() && <Button variant="outline" label="Open in the app instead" onPress={openApp} />}
    </EmptyView>
  );
}

export function SignInLinkScreen() {
  const { token = "", from } = useLocalSearchParams<{ token?: string; from?: string }>();
  return (
    <Page title="Sign in" isWhite>
      <ScrollColumn className="p-0">
        {/* A second link can arrive while this screen is open. */}
        <LinkActions key={token} token={token} isForApp={from === "app" && Platform.OS === "web"} />
      </ScrollColumn>
    </Page>
  );
}

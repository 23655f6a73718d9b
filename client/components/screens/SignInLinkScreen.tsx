import { openURL } from "expo-linking";
import { router, useLocalSearchParams } from "expo-router";

import { isClientError } from "@/api/errors";
import { APP_SCHEME } from "@/config";
import { useLeaveWhen, useSpendLink } from "@/hooks/account/useSignIn";
import { isPhoneBrowser } from "@/services/browser";

import { Button } from "../bases/Button";
import { FailureNote } from "../bases/Callout";
import { EmptyView } from "../bases/EmptyView";
import { Page } from "../layout/Page";

/** Only a tap spends the link, so a mail scanner that opens this page uses nothing up. */
export function SignInLinkScreen() {
  const { token = "" } = useLocalSearchParams<{ token?: string }>();
  const spending = useSpendLink();
  useLeaveWhen(spending.isSuccess);
  return (
    <Page title="Sign in" isWhite>
      <EmptyView
        icon="key-outline"
        title="One more tap"
        message="Your link works once, so use it where you want to be signed in."
      >
        <FailureNote error={spending.error} />
        {isClientError(spending.error) ? (
          <Button label="Get a new link" onPress={() => router.replace("/sign-in")} />
        ) : (
          <>
            <Button
              label="Finish signing in"
              busy={spending.isPending}
              onPress={() => spending.mutate(token)}
            />
            {isPhoneBrowser() && (
              <Button
                variant="outline"
                label="Open in the app instead"
                onPress={() => openURL(`${APP_SCHEME}://sign-in/link?token=${encodeURIComponent(token)}`)}
              />
            )}
          </>
        )}
      </EmptyView>
    </Page>
  );
}

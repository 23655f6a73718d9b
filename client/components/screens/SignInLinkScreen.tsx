import { openURL } from "expo-linking";
import { router, useLocalSearchParams } from "expo-router";

import { isRefusal } from "@/api/failure";
import { APP_SCHEME } from "@/config";
import { useLeaveWhen, useSpendLink } from "@/hooks/account/useSignIn";
import { isPhoneBrowser } from "@/services/browser";

import { Blank } from "../bases/Blank";
import { Button } from "../bases/Button";
import { FailureNote } from "../bases/Callout";
import { Page } from "../header/Page";

/** Only a tap spends the link, so a mail scanner that opens this page uses nothing up. */
export function SignInLinkScreen() {
  const { token = "" } = useLocalSearchParams<{ token?: string }>();
  const spending = useSpendLink();
  useLeaveWhen(spending.isSuccess);
  return (
    <Page title="Sign in" isWhite>
      <Blank
        icon="key-outline"
        title="One more tap"
        message="Your link works once, so use it where you want to be signed in."
      >
        <FailureNote error={spending.error} />
        {isRefusal(spending.error) ? (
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
                look="plain"
                label="Open in the app instead"
                onPress={() => openURL(`${APP_SCHEME}://sign-in/link?token=${encodeURIComponent(token)}`)}
              />
            )}
          </>
        )}
      </Blank>
    </Page>
  );
}

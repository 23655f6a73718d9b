import { SIGN_IN_LINK } from "@student-deals/shared/rules/limits";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { useLeaveWhen } from "@/hooks/account/useLeaveWhen";
import { useNow } from "@/hooks/device/useNow";
import { useAccount } from "@/stores/account";
import { usePreferences } from "@/stores/preferences";
import { BLANK_SIGN_IN } from "@/utils/signInForm";

import { Page } from "../../layout/Page";
import { CodeForm } from "./CodeForm";
import { SignInForm } from "./SignInForm";

export function SignInScreen() {
  const { again } = useLocalSearchParams<{ again?: string }>();
  const token = useAccount((account) => account.token);
  const [tokenToReplace] = useState(again ? token : null);
  const isDone = token !== null && token !== tokenToReplace;
  useLeaveWhen(isDone);

  const attempt = usePreferences(({ signInAttempt }) => signInAttempt);
  const { values, mailedAt } = attempt ?? { values: BLANK_SIGN_IN, mailedAt: null };
  const now = useNow();
  const hasExpired = mailedAt !== null && now >= mailedAt + SIGN_IN_LINK.lifetimeMs;

  return (
    <Page title="Sign in" isWhite>
      {isDone ? null : mailedAt !== null && !hasExpired ? (
        <CodeForm values={values} />
      ) : (
        // A sign-up that could not be used comes back as new values.
        <SignInForm key={JSON.stringify(values)} initial={values} hasExpired={hasExpired} />
      )}
    </Page>
  );
}

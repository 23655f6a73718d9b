import { accountApi, type SignUp } from "@student-deals/shared/contracts/account";
import { useMutation } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { beginSession } from "@/actions/account";
import { call } from "@/api/call";
import { returnTo } from "@/services/navigation";
import { usePreferences } from "@/stores/preferences";

const spendLink = async (token: string) =>
  beginSession(await call(accountApi.spendLink, { body: { token } }));

export const useSpendLink = () => useMutation({ mutationFn: spendLink });

export function useRequestLink() {
  return useMutation({
    mutationFn: async (body: SignUp & { email: string }) => {
      const { demoLinkToken } = await call(accountApi.requestLink, { body });
      if (demoLinkToken) await spendLink(demoLinkToken);
    },
  });
}

export function useGoogleSignIn() {
  return useMutation({
    mutationFn: async (body: SignUp & { idToken: string }) =>
      beginSession(await call(accountApi.google, { body })),
  });
}

/** Goes back to whatever asked for the sign-in. */
export function useLeaveWhen(isSignedIn: boolean): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isSignedIn && isFocused) returnTo(usePreferences.getState().afterSignIn);
  }, [isSignedIn, isFocused]);
}

import type { User } from "@student-deals/shared/contracts/shapes";
import { usePathname } from "expo-router";
import { Fragment, type ReactNode } from "react";

import { goSignIn } from "@/actions/account";
import { useViewer } from "@/stores/account";

import { Button } from "../bases/Button";
import { EmptyView } from "../bases/EmptyView";

interface MembersOnlyProps {
  /** Completes "Sign in to…". */
  to: string;
  message?: string;
  children: (user: User) => ReactNode;
}

/** Asks a guest to sign in and come back. Nothing inside outlives a change of account. */
export function MembersOnly({
  to,
  message = "It's free, and there's no password.",
  children,
}: MembersOnlyProps) {
  const user = useViewer();
  const here = usePathname();
  if (user) return <Fragment key={user.id}>{children(user)}</Fragment>;
  return (
    <EmptyView icon="person-outline" title={`Sign in to ${to}`} message={message}>
      <Button label="Sign in" onPress={() => goSignIn(here)} />
    </EmptyView>
  );
}

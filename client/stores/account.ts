import type { Session } from "@student-deals/shared/contracts/account";
import type { User } from "@student-deals/shared/contracts/shapes";
import { levelFor } from "@student-deals/shared/rules/points";
import { replaceEqualDeep } from "@tanstack/react-query";

import { secretStorage } from "@/services/secretStorage";

import { persistedStore } from "./persistedStore";

interface Account {
  token: string | null;
  user: User | null;
  /** The threshold of the best level that this device has seen, by which it notices a new one. */
  bestLevelFrom: number;
  /** How many updates on their deals and votes the user has yet to see. */
  newUpdates: number;
}

const GUEST: Account = { token: null, user: null, bestLevelFrom: 0, newUpdates: 0 };

export const useAccount = persistedStore("account", GUEST, { storage: secretStorage });

export const useViewer = () => useAccount(({ user }) => user);

/** Unlike the viewer, it does not change with every vote. */
export const useViewerId = () => useAccount(({ user }) => user?.id);

/** A restaurant has no level, so it is not told of points. */
export const showsPoints = () => useAccount.getState().user?.role !== "restaurant";

export const useNewUpdates = () => useAccount(({ newUpdates }) => newUpdates);

export function openAccount({ token, user }: Session): void {
  useAccount.setState({ token, user, bestLevelFrom: levelFor(user.points).from });
}

export function closeAccount(): void {
  useAccount.setState(GUEST);
}

/** Ignores an answer that arrives after its user has signed out. */
export function updateViewer(changes: Partial<User> & Pick<User, "id">): void {
  const { user, bestLevelFrom } = useAccount.getState();
  if (user?.id !== changes.id) return;
  const updated = replaceEqualDeep(user, { ...user, ...changes });
  if (updated === user) return;
  useAccount.setState({
    user: updated,
    bestLevelFrom: Math.max(bestLevelFrom, levelFor(updated.points).from),
  });
}

export function noteNewUpdates(userId: string, newUpdates: number): void {
  const account = useAccount.getState();
  if (account.user?.id === userId && account.newUpdates !== newUpdates) useAccount.setState({ newUpdates });
}

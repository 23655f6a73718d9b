import type { Session } from "@student-deals/shared/contracts/account";
import type { User } from "@student-deals/shared/contracts/shapes";
import { levelFor } from "@student-deals/shared/rules/points";

import { secretStorage } from "@/services/secretStorage";

import { celebrate } from "./overlays";
import { persistedStore } from "./persistedStore";

interface Account {
  token: string | null;
  user: User | null;
  /** The threshold of the best level seen, so that each is celebrated once. */
  bestLevelFrom: number;
}

const GUEST: Account = { token: null, user: null, bestLevelFrom: 0 };

export const useAccount = persistedStore("account", GUEST, secretStorage);

export const useViewer = () => useAccount(({ user }) => user);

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
  const updated = { ...user, ...changes };
  const level = levelFor(updated.points);
  useAccount.setState({ user: updated, bestLevelFrom: Math.max(bestLevelFrom, level.from) });
  if (level.from > bestLevelFrom) celebrate(level);
}

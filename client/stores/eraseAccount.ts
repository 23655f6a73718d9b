import { localPush } from "@/services/localPush";

import { closeAccount } from "./account";
import { eraseDeals } from "./deals";
import { discardDraftsExcept } from "./draft";
import { resetSearch } from "./filters";
import { eraseMarks } from "./marks";
import { usePreferences } from "./preferences";

/** Leaves nothing of the account for the next person on this device. Cached queries follow the account by themselves. */
export async function eraseAccountData(): Promise<void> {
  eraseMarks();
  eraseDeals();
  resetSearch();
  closeAccount();
  usePreferences.setState({ noticeTimes: {}, afterSignIn: "/", signInAttempt: null });
  await discardDraftsExcept(null);
}

/** A deleted account takes its settings with it. */
export async function eraseDeletedAccount(): Promise<void> {
  const { noticesOn } = usePreferences.getState();
  usePreferences.setState(usePreferences.getInitialState());
  await eraseAccountData();
  if (noticesOn) await localPush.unregister();
}

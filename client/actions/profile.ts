import { accountApi } from "@student-deals/shared/contracts/account";

import { call } from "@/api/call";
import { refreshDeals } from "@/data/cachedDeals";
import { refresh } from "@/data/queryClient";
import { updateViewer } from "@/stores/account";
import { showToast } from "@/stores/overlays";

export const refreshProfile = () => refresh("me", "stats", "myDeals");

export async function renameViewer(displayName: string): Promise<void> {
  updateViewer((await call(accountApi.rename, { body: { displayName } })).user);
  refreshDeals("fewer");
  showToast({ message: "Name saved." });
}

export async function setMenuLink(restaurantId: string, menuUrl: string): Promise<void> {
  await call(accountApi.setMenu, { path: { id: restaurantId }, body: { menuUrl } });
  refreshDeals("fewer");
  showToast({ message: "Menu link saved." });
}

import { accountApi } from "@student-deals/shared/contracts/account";
import { restaurantsApi } from "@student-deals/shared/contracts/restaurants";

import { call } from "@/api/call";
import { refreshAll } from "@/data/queryClient";
import { updateViewer } from "@/stores/account";
import { showToast } from "@/stores/overlays";

export async function renameViewer(displayName: string): Promise<void> {
  updateViewer((await call(accountApi.rename, { body: { displayName } })).user);
  void refreshAll();
  showToast({ message: "Name saved." });
}

export async function setMenuLink(restaurantId: string, menuUrl: string): Promise<void> {
  await call(restaurantsApi.correct, { path: { id: restaurantId }, body: { menuUrl } });
  void refreshAll();
  showToast({ message: "Menu link saved." });
}

import { isSaved } from "@/actions/marks";
import { useStash } from "@/stores/stash";

export const useIsSaved = (dealId: string) => useStash(() => isSaved(dealId));

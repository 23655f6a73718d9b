import { useEffect, useState } from "react";

import { openDraftPhoto } from "@/services/photoFiles";
import { photoName, useDraft } from "@/stores/draft";
import { BLANK_DEAL, type DealFormValues } from "@/utils/dealForm";

/** What was left unsent of a new deal, or of an edit: null if nothing was, undefined while its photo is being read. */
export function useDraftValues(dealId?: string): DealFormValues | null | undefined {
  const [values, setValues] = useState<DealFormValues | null>();
  useEffect(() => {
    const { draft, edits } = useDraft.getState();
    const kept = (dealId ? edits[dealId] : draft)?.values;
    const photo = kept?.photoUri
      ? openDraftPhoto(photoName(dealId)).catch(() => null)
      : Promise.resolve(null);
    // A draft from an earlier version may lack newer fields.
    void photo.then((photoUri) => setValues(kept ? { ...BLANK_DEAL, ...kept, photoUri } : null));
  }, [dealId]);
  return values;
}

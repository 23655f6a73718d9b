import { useEffect, useState } from "react";

import { openDraftPhoto } from "@/services/photoFiles";
import { useDraft } from "@/stores/draft";
import { BLANK_DEAL, type DealFormValues } from "@/utils/dealForm";

/** The draft that was left unposted, or a blank one. Undefined while its photo is being read. */
export function useDraftValues(): DealFormValues | undefined {
  const [values, setValues] = useState<DealFormValues>();
  useEffect(() => {
    const kept = useDraft.getState().draft?.values;
    const photo = kept?.photoUri ? openDraftPhoto().catch(() => null) : Promise.resolve(null);
    // A draft from an earlier version may lack newer fields.
    void photo.then((photoUri) => setValues({ ...BLANK_DEAL, ...kept, photoUri }));
  }, []);
  return values;
}

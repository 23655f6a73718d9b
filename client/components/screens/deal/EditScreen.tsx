import type { Deal } from "@student-deals/shared/contracts/shapes";
import { hashKey } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";

import { editDeal } from "@/actions/ownDeal";
import { useDraftValues } from "@/hooks/deals/useDraftValues";
import { useNow } from "@/hooks/device/useNow";
import { goBack } from "@/services/navigation";
import { keepDraftPhoto } from "@/services/photoFiles";
import { useViewer } from "@/stores/account";
import { discardEdit, keepEdit, photoName, useDraft } from "@/stores/draft";
import { confirmFirst } from "@/stores/overlays";
import { type DealFormValues, formValuesOf } from "@/utils/dealForm";

import { Callout } from "../../bases/Callout";
import { EmptyView, LoadingView } from "../../bases/EmptyView";
import { DealForm } from "../../forms/DealForm";
import { Page } from "../../layout/Page";
import { DealFromRoute } from "./DealFromRoute";

/** `unsaved` is what an earlier visit left, as when the app was closed. */
function EditForm({ deal, unsaved }: { deal: Deal; unsaved: DealFormValues | null }) {
  const current = formValuesOf(deal, useNow());
  const [before, setBefore] = useState(() => useDraft.getState().edits[deal.id]?.before ?? current);
  const [progress, setProgress] = useState<"untouched" | "changed" | "saved">(
    unsaved ? "changed" : "untouched",
  );
  const navigation = useNavigation();

  // The form opens on a stored copy, and follows fresher ones until it is touched.
  if (progress === "untouched" && hashKey([current]) !== hashKey([before])) setBefore(current);

  async function discard() {
    const isSure = await confirmFirst("Discard your changes?", "They haven't been saved.", "Discard");
    if (isSure) await discardEdit(deal.id);
    return isSure;
  }
  usePreventRemove(progress === "changed", ({ data }) => {
    void discard().then((isSure) => isSure && navigation.dispatch(data.action));
  });
  useEffect(() => {
    if (progress === "saved") goBack();
  }, [progress]);

  return (
    <DealForm
      key={hashKey([before])}
      initial={unsaved ?? before}
      editing={{ deal, before }}
      notice={
        <>
          {deal.status === "removed" && (
            <Callout
              tone="warning"
              icon="close-circle-outline"
              text="This deal was removed, and stays gone if you edit it."
            />
          )}
          {unsaved && (
            <Callout tone="quiet" icon="create-outline" text="These changes from earlier aren't saved yet." />
          )}
        </>
      }
      submitLabel="Save changes"
      onChange={(values) => {
        keepEdit(deal.id, { before, values });
        setProgress("changed");
      }}
      keepPhoto={(uri) => keepDraftPhoto(photoName(deal.id), uri)}
      onSubmit={async (submission) => {
        await editDeal(deal.id, before, submission);
        setProgress("saved");
      }}
    />
  );
}

function ResumedEdit({ deal }: { deal: Deal }) {
  const unsaved = useDraftValues(deal.id);
  return unsaved === undefined ? <LoadingView /> : <EditForm deal={deal} unsaved={unsaved} />;
}

export function EditScreen() {
  const user = useViewer();
  return (
    <Page title="Edit deal" isWhite>
      <DealFromRoute>
        {({ deal }) =>
          deal.poster.id === user?.id || user?.role === "moderator" ? (
            <ResumedEdit deal={deal} />
          ) : (
            <EmptyView icon="lock-closed-outline" title="Only its poster can edit a deal" />
          )
        }
      </DealFromRoute>
    </Page>
  );
}

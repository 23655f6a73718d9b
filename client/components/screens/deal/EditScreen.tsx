import type { Deal } from "@student-deals/shared/contracts/shapes";
import { hashKey } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";

import { editDeal } from "@/actions/ownDeal";
import { goBack } from "@/services/navigation";
import { useViewer } from "@/stores/account";
import { confirmFirst } from "@/stores/overlays";
import { formValuesOf } from "@/utils/dealForm";

import { EmptyView } from "../../bases/EmptyView";
import { DealForm } from "../../forms/DealForm";
import { Page } from "../../layout/Page";
import { DealFromRoute } from "./DealFromRoute";

function EditForm({ deal }: { deal: Deal }) {
  const [initial, setInitial] = useState(() => formValuesOf(deal));
  const [progress, setProgress] = useState<"untouched" | "changed" | "saved">("untouched");
  const navigation = useNavigation();

  // The form opens on a stored copy, and follows fresher ones until it is touched.
  const current = formValuesOf(deal);
  if (progress === "untouched" && hashKey([current]) !== hashKey([initial])) setInitial(current);

  usePreventRemove(progress === "changed", ({ data }) => {
    void confirmFirst("Discard your changes?", "They haven't been saved.", "Discard").then(
      (isSure) => isSure && navigation.dispatch(data.action),
    );
  });
  useEffect(() => {
    if (progress === "saved") goBack();
  }, [progress]);

  return (
    <DealForm
      key={hashKey([initial])}
      initial={initial}
      posted={deal}
      submitLabel="Save changes"
      onChange={() => setProgress("changed")}
      onSubmit={async (values) => {
        await editDeal(deal.id, initial, values);
        setProgress("saved");
      }}
    />
  );
}

export function EditScreen() {
  const userId = useViewer()?.id;
  return (
    <Page title="Edit deal" isWhite>
      <DealFromRoute>
        {({ deal }) =>
          deal.poster.id === userId ? (
            <EditForm deal={deal} />
          ) : (
            <EmptyView icon="lock-closed-outline" title="Only its poster can edit a deal" />
          )
        }
      </DealFromRoute>
    </Page>
  );
}

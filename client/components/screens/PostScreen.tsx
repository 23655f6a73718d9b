import type { User } from "@student-deals/shared/contracts/shapes";
import { POINTS } from "@student-deals/shared/rules/points";
import { useMemo, useState } from "react";

import { postDeal } from "@/actions/postDeal";
import { useDraftValues } from "@/hooks/deals/useDraftValues";
import { useRestaurantDeals } from "@/hooks/finding/useRestaurantDeals";
import { openDeal } from "@/services/navigation";
import { keepDraftPhoto } from "@/services/photoFiles";
import { discardDraft, keepDraft, updateDraft, useDraft } from "@/stores/draft";
import { NO_FILTERS } from "@/stores/filters";
import { confirmFirst } from "@/stores/overlays";
import { NO_RESTAURANT, type RestaurantChoice } from "@/utils/dealForm";

import { Button } from "../bases/Button";
import { EmptyView, LoadingView } from "../bases/EmptyView";
import { DealForm } from "../forms/DealForm";
import { Page } from "../layout/Page";
import { MembersOnly } from "./MembersOnly";

interface DraftFormProps {
  user: User;
  onFinished: () => void;
}

function DraftForm({
  user,
  onFinished,
  ownRestaurant,
}: DraftFormProps & { ownRestaurant?: RestaurantChoice }) {
  const values = useDraftValues();
  const hasDraft = useDraft(({ draft }) => draft !== null);
  if (!values) return <LoadingView />;

  async function discard() {
    if (!(await confirmFirst("Discard this draft?", "Its photo and text will be lost.", "Discard"))) return;
    await discardDraft();
    onFinished();
  }

  return (
    <DealForm
      initial={{ ...values, restaurant: ownRestaurant ?? values.restaurant }}
      isRestaurantFixed={ownRestaurant !== undefined}
      submitLabel="Post deal"
      onChange={(changed) => keepDraft(user.id, changed)}
      onPhoto={async (uri) => {
        await keepDraftPhoto(uri);
        updateDraft({ photoKey: null });
      }}
      onSubmit={async (final) => {
        openDeal({ id: await postDeal(user, final) });
        onFinished();
      }}
    >
      {hasDraft && <Button variant="text" label="Discard draft" onPress={discard} />}
    </DealForm>
  );
}

function OwnerForm({ restaurantId, ...form }: DraftFormProps & { restaurantId: string }) {
  const { restaurant, error, reload } = useRestaurantDeals(restaurantId, NO_FILTERS);
  const name = restaurant?.name;
  const own = useMemo(
    () => (name ? { ...NO_RESTAURANT, id: restaurantId, name } : undefined),
    [restaurantId, name],
  );
  return own ? <DraftForm {...form} ownRestaurant={own} /> : <LoadingView error={error} onRetry={reload} />;
}

function Posting({ user }: { user: User }) {
  const [finished, setFinished] = useState(0);
  const form = { user, onFinished: () => setFinished(finished + 1) };
  if (user.suspended)
    return (
      <EmptyView
        icon="ban-outline"
        title="Your account is suspended"
        message="You can browse and save deals, but not post or vote."
      />
    );
  return user.restaurantId ? (
    <OwnerForm key={finished} {...form} restaurantId={user.restaurantId} />
  ) : (
    <DraftForm key={finished} {...form} />
  );
}

export function PostScreen() {
  return (
    <Page title="Post a deal" isTab isWhite>
      <MembersOnly to="post a deal" message={`Each deal that you post earns ${POINTS.post} points.`}>
        {(user) => <Posting user={user} />}
      </MembersOnly>
    </Page>
  );
}

import type { User } from "@student-deals/shared/contracts/shapes";
import { DAILY_LIMITS } from "@student-deals/shared/rules/limits";
import { POINTS } from "@student-deals/shared/rules/points";
import { useMemo, useState } from "react";

import { abandonDraft, postDeal } from "@/actions/postDeal";
import { useMyStats } from "@/hooks/account/useProfile";
import { useDraftValues } from "@/hooks/deals/useDraftValues";
import { useNow } from "@/hooks/device/useNow";
import { useRestaurantDeals } from "@/hooks/finding/useRestaurantDeals";
import { openDeal } from "@/services/navigation";
import { keepDraftPhoto } from "@/services/photoFiles";
import { keepDraft, photoName, updateDraft, useDraft } from "@/stores/draft";
import { NO_FILTERS } from "@/stores/filters";
import { BLANK_DEAL, NO_RESTAURANT, type RestaurantChoice } from "@/utils/dealForm";
import { dateTimeText } from "@/utils/timeText";

import { Callout } from "../bases/Callout";
import { EmptyView, LoadingView } from "../bases/EmptyView";
import { DealForm } from "../forms/DealForm";
import { Page } from "../layout/Page";
import { MembersOnly } from "./MembersOnly";

function NoPostsLeft() {
  const nextAt = useMyStats().data?.posts.nextAt;
  const now = useNow();
  if (!nextAt || Date.parse(nextAt) <= now) return null;
  const text = `You've used your ${DAILY_LIMITS.posts} posts for today. You can post again ${dateTimeText(nextAt, now)}. A draft is kept until then.`;
  return <Callout tone="warning" icon="time-outline" text={text} />;
}

interface DraftFormProps {
  user: User;
  onFinished: () => void;
}

function DraftForm({
  user,
  onFinished,
  ownRestaurant,
}: DraftFormProps & { ownRestaurant?: RestaurantChoice }) {
  const kept = useDraftValues();
  const hasDraft = useDraft(({ draft }) => draft !== null);
  if (kept === undefined) return <LoadingView />;
  const values = kept ?? BLANK_DEAL;

  async function discard(signal: AbortSignal) {
    if (await abandonDraft(signal)) onFinished();
  }

  return (
    <DealForm
      initial={{ ...values, restaurant: ownRestaurant ?? values.restaurant }}
      isRestaurantFixed={ownRestaurant !== undefined}
      notice={<NoPostsLeft />}
      submitLabel="Post deal"
      discard={hasDraft ? { label: "Discard draft", run: discard } : undefined}
      onChange={(changed) => keepDraft(user.id, changed)}
      keepPhoto={async (uri) => {
        const copy = await keepDraftPhoto(photoName(), uri);
        updateDraft({ photoKey: null });
        return copy;
      }}
      onSubmit={async (submission) => {
        const id = await postDeal(user, submission);
        if (!id) return;
        openDeal({ id });
        onFinished();
      }}
    />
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
  if (user.role === "restaurant" && !user.restaurantId)
    return (
      <EmptyView
        icon="storefront-outline"
        title="This account holds no restaurant"
        message="You can post once a moderator confirms your claim. Profile shows how it stands."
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

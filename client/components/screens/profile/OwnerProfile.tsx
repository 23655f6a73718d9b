import type { OwnClaim } from "@student-deals/shared/contracts/restaurants";
import type { User } from "@student-deals/shared/contracts/shapes";
import { router } from "expo-router";

import { endDeal } from "@/actions/ownDeal";
import { palette } from "@/config";
import { useMyClaim, useMyStats } from "@/hooks/account/useProfile";
import { useNow } from "@/hooks/device/useNow";
import { useRestaurantDeals } from "@/hooks/finding/useRestaurantDeals";
import { openCorrection, openDeal } from "@/services/navigation";
import { NO_FILTERS } from "@/stores/filters";
import { CLAIM_TEXTS } from "@/utils/claimText";

import { AppIcon } from "../../bases/AppIcon";
import { AppText } from "../../bases/AppText";
import { Box } from "../../bases/Box";
import { Button } from "../../bases/Button";
import { Card } from "../../bases/Card";
import { LoadingView } from "../../bases/EmptyView";
import { MenuRow } from "../../bases/MenuRow";
import { Pill } from "../../bases/Pill";
import { DealCard } from "../../cards/DealCard";
import { StatTile } from "../../cards/StatTile";
import { allowanceText, ListHeading, openUpdates, OwnDeals, ProfileNotices } from "./ProfileParts";

function ClaimCard({ claim: { restaurant, state } }: { claim: OwnClaim }) {
  const { pill, meaning } = CLAIM_TEXTS[state];
  return (
    <Card className="items-center gap-1 p-4">
      <Box className="size-[72px] items-center justify-center rounded-full bg-actionTint">
        <AppIcon name="storefront-outline" size={36} color={palette.action} />
      </Box>
      <AppText variant="title" limitScaling level={2} className="mt-1 max-w-full text-center">
        {restaurant.name}
      </AppText>
      <AppText className="mb-1 max-w-full text-center text-muted">{restaurant.address}</AppText>
      <Pill {...pill} />
      <AppText variant="note" className="mt-1 text-center">
        {meaning}
      </AppText>
    </Card>
  );
}

function OthersDeals({ user, restaurantId, mayEnd }: { user: User; restaurantId: string; mayEnd: boolean }) {
  const { deals = [], hasMore, loadMore } = useRestaurantDeals(restaurantId, NO_FILTERS);
  const others = deals.filter(({ poster }) => poster.id !== user.id);
  const now = useNow();
  return (
    <Box className="gap-2">
      {others.length > 0 && <ListHeading text="Posted here by others" />}
      {others.map((deal) => (
        <DealCard key={deal.id} deal={deal} now={now} onOpen={openDeal}>
          {mayEnd && (
            <Box className="border-t border-line">
              <Button
                variant="text"
                label="End deal"
                aria-label={`End ${deal.title}`}
                onPress={() => endDeal(deal)}
                className="min-h-11"
              />
            </Box>
          )}
        </DealCard>
      ))}
      {hasMore && <Button variant="text" label="Show more" onPress={loadMore} />}
    </Box>
  );
}

export function OwnerProfile({ user }: { user: User }) {
  const { data, error, refetch } = useMyClaim();
  const stats = useMyStats().data;
  const now = useNow();
  const { restaurantId } = user;
  const isConfirmed = data?.claim?.state === "confirmed" && !user.suspended;
  const others = restaurantId && <OthersDeals user={user} restaurantId={restaurantId} mayEnd={isConfirmed} />;

  const header = (
    <Box className="gap-2 pt-4">
      <ProfileNotices user={user} />
      {data ? (
        data.claim && <ClaimCard claim={data.claim} />
      ) : (
        <LoadingView error={error} onRetry={refetch} />
      )}
      <Box className="flex-row flex-wrap gap-2">
        <StatTile icon="pricetag-outline" label="Deals posted" value={stats?.dealsPosted} />
        <StatTile
          icon="checkmark-circle-outline"
          label="Confirmations received"
          value={stats?.confirmationsReceived}
        />
      </Box>
      {stats && restaurantId && (
        <AppText variant="note" className="text-center">
          {allowanceText("posts", stats.posts, now)}
        </AppText>
      )}
      <Card className="py-1">
        {isConfirmed && restaurantId && (
          <MenuRow
            icon="location-outline"
            label="Correct name, address or pin"
            onPress={() => openCorrection(restaurantId)}
          />
        )}
        <MenuRow icon="notifications-outline" label="Updates" onPress={openUpdates} />
        <MenuRow icon="settings-outline" label="Settings" onPress={() => router.push("/settings")} />
      </Card>
      {(restaurantId !== null || Boolean(stats?.dealsPosted)) && <ListHeading text="Your deals" />}
    </Box>
  );

  return (
    <OwnDeals
      user={user}
      header={header}
      footer={others}
      empty={
        restaurantId && (
          <>
            <Button
              variant="outline"
              icon="add-circle-outline"
              label="Post your first deal"
              onPress={() => router.navigate("/post")}
            />
            {others}
          </>
        )
      }
    />
  );
}

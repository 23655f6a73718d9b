import type { Allowance } from "@student-deals/shared/contracts/account";
import type { Deal, User } from "@student-deals/shared/contracts/shapes";
import { DAILY_LIMITS } from "@student-deals/shared/rules/limits";
import { POINTS } from "@student-deals/shared/rules/points";
import { router } from "expo-router";
import { View } from "react-native";

import { deleteDeal } from "@/actions/ownDeal";
import { refreshAll } from "@/data/queryClient";
import { useMyDeals, useMyStats } from "@/hooks/account/useProfile";
import { useNow } from "@/hooks/device/useNow";
import { openDeal } from "@/services/navigation";
import { useUnreachable } from "@/stores/connection";
import { useCentre } from "@/stores/searchLocation";
import { dateTimeText } from "@/utils/timeText";

import { AppText } from "../../bases/AppText";
import { Button } from "../../bases/Button";
import { Callout } from "../../bases/Callout";
import { Card } from "../../bases/Card";
import { LongList } from "../../bases/LongList";
import { MenuRow } from "../../bases/MenuRow";
import { DealCard } from "../../cards/DealCard";
import { LevelCard } from "../../cards/LevelCard";
import { LevelLadder } from "../../cards/LevelLadder";
import { StatTile } from "../../cards/StatTile";

function allowanceText(what: "posts" | "votes", { left, nextAt }: Allowance, now: number): string {
  return `${left} of ${DAILY_LIMITS[what]} ${what} left today${nextAt ? ` (next ${dateTimeText(nextAt, now)})` : ""}`;
}

function ProfileSummary({ user }: { user: User }) {
  const stats = useMyStats().data;
  const now = useNow();
  const allowances = user.role === "restaurant" ? (["posts"] as const) : (["posts", "votes"] as const);
  return (
    <View className="gap-2 pt-4">
      {user.suspended && (
        <Callout
          tone="warning"
          icon="ban-outline"
          text="Your account is suspended. You can browse, but not post or vote."
        />
      )}
      <LevelCard user={user} />
      <View className="flex-row flex-wrap gap-2">
        <StatTile icon="pricetag-outline" label="Deals posted" value={stats?.dealsPosted} />
        <StatTile icon="thumbs-up-outline" label="Votes cast" value={stats?.votesCast} />
        <StatTile
          icon="checkmark-circle-outline"
          label="Confirmations received"
          value={stats?.confirmationsReceived}
        />
      </View>
      {stats && (
        <AppText variant="note" className="text-center">
          {allowances.map((what) => allowanceText(what, stats[what], now)).join(" · ")}
        </AppText>
      )}
      <Card className="py-1">
        <MenuRow icon="receipt-outline" label="Points history" onPress={() => router.push("/points")} />
        {user.role === "moderator" && (
          <MenuRow icon="shield-outline" label="Moderation" onPress={() => router.push("/moderation")} />
        )}
        <MenuRow icon="settings-outline" label="Settings" onPress={() => router.push("/settings")} />
      </Card>
      <AppText variant="heading" level={2} className="px-1 pt-3">
        Your deals
      </AppText>
    </View>
  );
}

function OwnDealCard({ deal, mayEdit }: { deal: Deal; mayEdit: boolean }) {
  const isOffline = useUnreachable();
  return (
    <DealCard deal={deal} now={useNow()} centre={useCentre()} onOpen={openDeal}>
      <View className="flex-row border-t border-line">
        <Button
          variant="text"
          label="Edit"
          aria-label={`Edit ${deal.title}`}
          disabled={isOffline || !mayEdit}
          onPress={() => router.push(`/deal/${deal.id}/edit`)}
          className="min-h-11 flex-1"
        />
        <Button
          variant="dangerOutline"
          label="Delete"
          aria-label={`Delete ${deal.title}`}
          disabled={isOffline}
          onPress={() => deleteDeal(deal)}
          className="min-h-11 flex-1 border-transparent bg-transparent"
        />
      </View>
    </DealCard>
  );
}

export function ScoutProfile({ user }: { user: User }) {
  const { deals, ...source } = useMyDeals(user.id);
  const ladder = (
    <View className="pt-4">
      <LevelLadder points={user.points} />
    </View>
  );
  return (
    <LongList
      items={deals}
      keyOf={({ id }) => id}
      renderRow={(deal) => <OwnDealCard deal={deal} mayEdit={!user.suspended} />}
      source={{ ...source, reload: refreshAll }}
      header={<ProfileSummary user={user} />}
      footer={ladder}
      empty={
        <>
          <Button
            variant="outline"
            icon="add-circle-outline"
            label={`Post your first deal for +${POINTS.post}`}
            onPress={() => router.navigate("/post")}
          />
          {ladder}
        </>
      }
    />
  );
}

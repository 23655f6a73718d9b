import type { User } from "@student-deals/shared/contracts/shapes";
import { POINTS } from "@student-deals/shared/rules/points";
import { router } from "expo-router";

import { useMyStats } from "@/hooks/account/useProfile";
import { useNow } from "@/hooks/device/useNow";
import { useCentre } from "@/stores/searchLocation";

import { AppText } from "../../bases/AppText";
import { Box } from "../../bases/Box";
import { Button } from "../../bases/Button";
import { Card } from "../../bases/Card";
import { MenuRow } from "../../bases/MenuRow";
import { LevelCard } from "../../cards/LevelCard";
import { LevelLadder } from "../../cards/LevelLadder";
import { StatTile } from "../../cards/StatTile";
import { NeedsChecking } from "./NeedsChecking";
import { allowanceText, ListHeading, openUpdates, OwnDeals, ProfileNotices } from "./ProfileParts";
import { TopScouts } from "./TopScouts";

function ProfileSummary({ user }: { user: User }) {
  const stats = useMyStats().data;
  const now = useNow();
  const centre = useCentre();
  const canVote = !user.suspended && stats?.votes.left !== 0;
  return (
    <Box className="gap-2 pt-4">
      <ProfileNotices user={user} />
      {user.role === "moderator" && (
        <Card className="py-1">
          <MenuRow icon="shield-outline" label="Moderation" onPress={() => router.push("/moderation")} />
        </Card>
      )}
      <LevelCard user={user} />
      {centre && canVote && <NeedsChecking centre={centre} />}
      <Box className="flex-row flex-wrap gap-2">
        <StatTile icon="pricetag-outline" label="Deals posted" value={stats?.dealsPosted} />
        <StatTile icon="thumbs-up-outline" label="Votes cast" value={stats?.votesCast} />
        <StatTile
          icon="checkmark-circle-outline"
          label="Confirmations received"
          value={stats?.confirmationsReceived}
        />
      </Box>
      {stats && (
        <AppText variant="note" className="text-center">
          {`${allowanceText("posts", stats.posts, now)} · ${allowanceText("votes", stats.votes, now)}`}
        </AppText>
      )}
      {centre && <TopScouts centre={centre} />}
      <Card className="py-1">
        <MenuRow icon="notifications-outline" label="Updates" onPress={openUpdates} />
        <MenuRow icon="receipt-outline" label="Points history" onPress={() => router.push("/points")} />
        <MenuRow icon="settings-outline" label="Settings" onPress={() => router.push("/settings")} />
      </Card>
      <ListHeading text="Your deals" />
    </Box>
  );
}

export function ScoutProfile({ user }: { user: User }) {
  const ladder = (
    <Box className="pt-4">
      <LevelLadder points={user.points} />
    </Box>
  );
  return (
    <OwnDeals
      user={user}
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

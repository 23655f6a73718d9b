import { View } from "react-native";

import { useDirections } from "@/hooks/deals/useDirections";
import { useShareDeal } from "@/hooks/deals/useShareDeal";
import { useVote } from "@/hooks/deals/useVote";
import { useNow } from "@/hooks/device/useNow";
import { toggleSaved, useIsSaved } from "@/hooks/marks/markActions";
import { openMenu } from "@/services/links";
import { useViewer } from "@/stores/account";
import { useUnreachable } from "@/stores/connection";
import { showFailure } from "@/stores/overlays";
import { useCentre } from "@/stores/whereabouts";
import { voteBarrier } from "@/utils/voteBarrier";

import { CategoryLine } from "../../badges/CategoryLine";
import { DealPills } from "../../badges/DealPills";
import { Button } from "../../bases/Button";
import { Column } from "../../bases/Column";
import { useIsCramped } from "../../bases/useIsCramped";
import { Words } from "../../bases/Words";
import { ActionTile } from "../../buttons/ActionTile";
import { DealFacts } from "../../cards/DealFacts";
import { HeroPhoto } from "../../cards/HeroPhoto";
import { RestaurantHeading } from "../../cards/RestaurantHeading";
import { DealOptions } from "./DealOptions";
import { VoteBar } from "./VoteBar";
import { VoteStanding } from "./VoteStanding";
import type { ShownDeal } from "./WithRoutedDeal";

// One short paragraph. More would push the restaurant and Directions off the first screen, so it follows them.
const BRIEF_TEXT = /^.{0,140}$/;

export function DealDetails({ deal, viewer }: ShownDeal) {
  const user = useViewer();
  const now = useNow();
  const barrier = voteBarrier({ deal, viewer, user, isOffline: useUnreachable(), now });
  const { vote, sending } = useVote(deal);
  const openDirections = useDirections(deal, barrier ? null : vote);
  const { share, text } = useShareDeal(deal);
  const isSaved = useIsSaved(deal.id);
  const { menuUrl } = deal.restaurant;
  const description = deal.description ? <Words selectable>{deal.description}</Words> : null;
  const isBrief = BRIEF_TEXT.test(deal.description ?? "");
  // Pinned with the buttons, large text would take half of the screen.
  const isCramped = useIsCramped();
  const standing = (
    <VoteStanding goneCount={deal.goneCount} viewer={viewer} isGuest={!user} barrier={barrier} now={now} />
  );

  return (
    <>
      <Column className="pt-0">
        <HeroPhoto deal={deal} />
        <View className="gap-1.5">
          <Words look={isCramped ? "banner" : "title"} level={2} selectable>
            {deal.title}
          </Words>
          <CategoryLine deal={deal} now={now} />
          <DealPills deal={deal} now={now} />
        </View>
        {isBrief && description}
        <RestaurantHeading restaurant={deal.restaurant} centre={useCentre()} />
        <View className="gap-2">
          <Button
            icon="navigate-outline"
            label="Directions"
            look="plain"
            onPress={openDirections}
            className="border-action"
          />
          <View className="flex-row flex-wrap gap-2">
            {menuUrl && (
              <ActionTile
                icon="reader-outline"
                label="Menu"
                onPress={() => openMenu(menuUrl).catch(showFailure)}
              />
            )}
            <ActionTile
              icon={isSaved ? "bookmark" : "bookmark-outline"}
              label={isSaved ? "Saved" : "Save"}
              onPress={() => toggleSaved(deal)}
            />
            <ActionTile icon="share-outline" label="Share" onPress={share} />
            <ActionTile icon="chatbubble-outline" label="Text" onPress={text} />
          </View>
        </View>
        {!isBrief && description}
        {isCramped && standing}
        <DealFacts deal={deal} now={now} />
        <DealOptions deal={deal} />
      </Column>
      <VoteBar viewer={viewer} disabled={barrier !== null} sending={sending} onVote={vote}>
        {!isCramped && standing}
      </VoteBar>
    </>
  );
}

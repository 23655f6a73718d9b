import { headlineOf } from "@student-deals/shared/rules/offer";

import { toggleSaved } from "@/actions/marks";
import { useDirections } from "@/hooks/deals/useDirections";
import { useShareDeal } from "@/hooks/deals/useShareDeal";
import { useVote } from "@/hooks/deals/useVote";
import { useNow } from "@/hooks/device/useNow";
import { useIsSaved } from "@/hooks/marks/useMarks";
import { useIsCompact } from "@/hooks/ui/useIsCompact";
import { openWebPage } from "@/services/links";
import { useViewer } from "@/stores/account";
import { useUnreachable } from "@/stores/connection";
import { showFailure } from "@/stores/overlays";
import { useCentre } from "@/stores/searchLocation";
import { isQuietDeal } from "@/utils/statusText";
import { ageText } from "@/utils/timeText";
import { voteBlockedReason } from "@/utils/voteBlockedReason";

import { CategoryLine } from "../../badges/CategoryLine";
import { DealPills, pillsOf } from "../../badges/DealPills";
import { PriceTag } from "../../badges/PriceTag";
import { AppText } from "../../bases/AppText";
import { Box } from "../../bases/Box";
import { Button } from "../../bases/Button";
import { ScrollColumn } from "../../bases/ScrollColumn";
import { ActionTile } from "../../buttons/ActionTile";
import { DealFacts } from "../../cards/DealFacts";
import { RestaurantHeading } from "../../cards/RestaurantHeading";
import { AppealStatus } from "./AppealStatus";
import type { ShownDeal } from "./DealFromRoute";
import { DealOptions } from "./DealOptions";
import { HeroPhoto } from "./HeroPhoto";
import { VoteBar } from "./VoteBar";
import { VoteStatus } from "./VoteStatus";

// One short paragraph. More would push the restaurant and Directions off the first screen, so it follows them.
const BRIEF_TEXT = /^.{0,140}$/;

export function DealDetails({ deal, viewer }: ShownDeal) {
  const user = useViewer();
  const now = useNow();
  const blockedReason = voteBlockedReason({ deal, viewer, user, isOffline: useUnreachable(), now });
  const { vote, sending } = useVote(deal);
  const openDirections = useDirections(deal, blockedReason ? null : vote);
  const { share, text } = useShareDeal(deal);
  const isSaved = useIsSaved(deal.id);
  const headline = headlineOf(deal.title, deal.priceCents);
  const { menuUrl, ownerConfirmed } = deal.restaurant;
  const description = deal.description ? <AppText selectable>{deal.description}</AppText> : null;
  const isBrief = BRIEF_TEXT.test(deal.description ?? "");
  // Pinned with the buttons, large text would take half of the screen.
  const isCompact = useIsCompact();
  const voteStatus = (
    <VoteStatus
      goneCount={deal.goneCount}
      viewer={viewer}
      isGuest={!user}
      blockedReason={blockedReason}
      now={now}
    />
  );

  return (
    <>
      <ScrollColumn className="pt-0">
        <HeroPhoto deal={deal} />
        <Box className="gap-1.5">
          {headline && <PriceTag text={headline} isQuiet={isQuietDeal(deal, now)} className="px-2" />}
          <AppText variant={isCompact ? "banner" : "title"} level={2} selectable>
            {deal.title}
          </AppText>
          <CategoryLine deal={deal} age={ageText(deal.createdAt, now)} />
          <DealPills {...pillsOf(deal, now)} />
        </Box>
        <AppealStatus deal={deal} viewer={viewer} />
        {isBrief && description}
        <RestaurantHeading restaurant={deal.restaurant} centre={useCentre()} />
        <Box className="gap-2">
          <Button
            icon="navigate-outline"
            label="Directions"
            variant="outline"
            onPress={openDirections}
            className="border-action"
          />
          <Box className="flex-row flex-wrap gap-2">
            {menuUrl && (
              <ActionTile
                icon="reader-outline"
                label="Menu"
                onPress={() => openWebPage(menuUrl).catch(showFailure)}
              />
            )}
            <ActionTile
              icon={isSaved ? "bookmark" : "bookmark-outline"}
              label={isSaved ? "Saved" : "Save"}
              onPress={() => toggleSaved(deal)}
            />
            <ActionTile icon="share-outline" label="Share" onPress={share} />
            <ActionTile icon="chatbubble-outline" label="Text" onPress={text} />
          </Box>
          {menuUrl && !ownerConfirmed && (
            <AppText variant="note">{`Menu leads to ${new URL(menuUrl).hostname}`}</AppText>
          )}
        </Box>
        {!isBrief && description}
        {isCompact && voteStatus}
        <DealFacts deal={deal} now={now} onOpenSource={(url) => void openWebPage(url).catch(showFailure)} />
        <DealOptions deal={deal} viewer={viewer} />
      </ScrollColumn>
      <VoteBar viewer={viewer} disabled={blockedReason !== null} sending={sending} onVote={vote}>
        {!isCompact && voteStatus}
      </VoteBar>
    </>
  );
}

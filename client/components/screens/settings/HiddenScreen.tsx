import type { Deal } from "@student-deals/shared/contracts/shapes";

import { unhideDeal } from "@/actions/marks";
import { useNow } from "@/hooks/device/useNow";
import { useHiddenDeals } from "@/hooks/marks/useMarkedDeals";
import { statusText } from "@/utils/statusText";
import { isLive } from "@/utils/visibility";

import { AppText } from "../../bases/AppText";
import { Box } from "../../bases/Box";
import { Button } from "../../bases/Button";
import { EmptyView } from "../../bases/EmptyView";
import { LongList } from "../../bases/LongList";
import { AbsentDealCard } from "../../cards/AbsentDealCard";
import { ActionCard } from "../../cards/ActionCard";
import { DealPhoto } from "../../cards/DealPhoto";
import { Page } from "../../layout/Page";

function HiddenDeal({ deal }: { deal: Deal }) {
  const now = useNow();
  return (
    <ActionCard
      className="py-2 pl-2"
      action={
        <Button
          variant="text"
          label="Unhide"
          aria-label={`Unhide ${deal.title}`}
          onPress={() => unhideDeal(deal)}
        />
      }
    >
      <DealPhoto deal={deal} size="thumb" className="size-14 rounded-lg" />
      <Box className="flex-1">
        <AppText variant="strong">{deal.title}</AppText>
        <AppText variant="note">
          {isLive(deal, now)
            ? deal.restaurant.name
            : `${statusText(deal, now).text} · ${deal.restaurant.name}`}
        </AppText>
      </Box>
    </ActionCard>
  );
}

export function HiddenScreen() {
  const { rows, ...source } = useHiddenDeals();
  return (
    <Page title="Hidden deals">
      <LongList
        items={rows}
        keyOf={({ id }) => id}
        source={source}
        renderRow={(row) =>
          row.deal ? (
            <HiddenDeal deal={row.deal} />
          ) : (
            <AbsentDealCard marked={row} action="Unhide" onAction={() => unhideDeal(row)} />
          )
        }
        empty={
          <EmptyView
            icon="eye-outline"
            title="No hidden deals"
            message="Deals that you hide wait here, in case you want them back."
          />
        }
      />
    </Page>
  );
}

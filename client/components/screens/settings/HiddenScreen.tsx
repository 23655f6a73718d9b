import { View } from "react-native";

import { unhideDeal } from "@/hooks/marks/markActions";
import { useHiddenDeals } from "@/hooks/marks/useMarkedOut";

import { Blank } from "../../bases/Blank";
import { Button } from "../../bases/Button";
import { LongList } from "../../bases/LongList";
import { Words } from "../../bases/Words";
import { ActionCard } from "../../cards/ActionCard";
import { DealPhoto } from "../../cards/DealPhoto";
import { Page } from "../../header/Page";

export function HiddenScreen() {
  const { deals, ...source } = useHiddenDeals();
  return (
    <Page title="Hidden deals">
      <LongList
        items={deals}
        keyOf={({ id }) => id}
        source={source}
        draw={(deal) => (
          <ActionCard
            className="py-2 pl-2"
            action={
              <Button
                look="bare"
                label="Unhide"
                aria-label={`Unhide ${deal.title}`}
                onPress={() => unhideDeal(deal)}
              />
            }
          >
            <DealPhoto deal={deal} size="thumb" className="size-14 rounded-lg" />
            <View className="flex-1">
              <Words look="strong">{deal.title}</Words>
              <Words look="note">{deal.restaurant.name}</Words>
            </View>
          </ActionCard>
        )}
        empty={
          <Blank
            icon="eye-outline"
            title="No hidden deals"
            message="Deals that you hide wait here, in case you want them back."
          />
        }
      />
    </Page>
  );
}

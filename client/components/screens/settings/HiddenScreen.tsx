import { View } from "react-native";

import { unhideDeal } from "@/hooks/marks/markActions";
import { useHiddenDeals } from "@/hooks/marks/useMarkedOut";

import { Blank } from "../../bases/Blank";
import { Button } from "../../bases/Button";
import { Card } from "../../bases/Card";
import { LongList } from "../../bases/LongList";
import { Words } from "../../bases/Words";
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
          <Card className="flex-row items-center gap-3 py-2 pl-2">
            <DealPhoto deal={deal} size="thumb" className="size-14 rounded-lg" />
            <View className="flex-1">
              <Words look="strong">{deal.title}</Words>
              <Words look="note">{deal.restaurant.name}</Words>
            </View>
            <Button
              look="bare"
              label="Unhide"
              aria-label={`Unhide ${deal.title}`}
              onPress={() => unhideDeal(deal)}
            />
          </Card>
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

import { View } from "react-native";

import { unhideDeal } from "@/actions/marks";
import { useHiddenDeals } from "@/hooks/marks/useHiddenAndBlocked";

import { AppText } from "../../bases/AppText";
import { Button } from "../../bases/Button";
import { EmptyView } from "../../bases/EmptyView";
import { LongList } from "../../bases/LongList";
import { ActionCard } from "../../cards/ActionCard";
import { DealPhoto } from "../../cards/DealPhoto";
import { Page } from "../../layout/Page";

export function HiddenScreen() {
  const { deals, ...source } = useHiddenDeals();
  return (
    <Page title="Hidden deals">
      <LongList
        items={deals}
        keyOf={({ id }) => id}
        source={source}
        renderRow={(deal) => (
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
            <View className="flex-1">
              <AppText variant="strong">{deal.title}</AppText>
              <AppText variant="note">{deal.restaurant.name}</AppText>
            </View>
          </ActionCard>
        )}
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

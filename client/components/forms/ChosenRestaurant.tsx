import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { useNow } from "@/hooks/device/useNow";
import { ALL_DEALS, useRestaurantDeals } from "@/hooks/finding/useRestaurantDeals";
import { openDeal, openRestaurant } from "@/hooks/navigation";

import { Button } from "../bases/Button";
import { Field } from "../bases/Field";
import { useIsCramped } from "../bases/useIsCramped";
import { Words } from "../bases/Words";
import { DealCard } from "../cards/DealCard";

const MOST_DEALS = 5;

interface ChosenRestaurantProps {
  id: string;
  name: string;
  /** Left out for a restaurant account, which posts only for its own. */
  onChange?: () => void;
}

/** Shows what is already posted there, so that a scout confirms a deal instead of posting it again. */
export function ChosenRestaurant({ id, name, onChange }: ChosenRestaurantProps) {
  const { restaurant, deals = [] } = useRestaurantDeals(id, ALL_DEALS);
  const now = useNow();
  const isCramped = useIsCramped();
  return (
    <Field label="Restaurant">
      <View
        className={twMerge(
          "min-h-14 rounded-xl border border-line bg-page",
          !isCramped && "flex-row items-center",
        )}
      >
        <View className={twMerge("px-3 py-2", !isCramped && "flex-1")}>
          <Words look="strong">{restaurant?.name ?? name}</Words>
          {restaurant && <Words look="note">{restaurant.address}</Words>}
        </View>
        {onChange && <Button look="bare" label="Change" aria-label="Change restaurant" onPress={onChange} />}
      </View>
      {deals.length > 0 && (
        <Words look="note" className="mt-1">
          {onChange
            ? "Already posted here. If yours is one of these, open it and tap Still here instead."
            : "Already posted here."}
        </Words>
      )}
      {deals.slice(0, MOST_DEALS).map((deal) => (
        <DealCard key={deal.id} deal={deal} now={now} onOpen={openDeal} />
      ))}
      {deals.length > MOST_DEALS && (
        <Button look="bare" label="Show all" onPress={() => openRestaurant(id, "all")} />
      )}
    </Field>
  );
}

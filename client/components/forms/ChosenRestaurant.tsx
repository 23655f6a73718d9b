import { twMerge } from "tailwind-merge";

import { useNow } from "@/hooks/device/useNow";
import { useRestaurantDeals } from "@/hooks/finding/useRestaurantDeals";
import { useIsCompact } from "@/hooks/ui/useIsCompact";
import { openDeal, openRestaurant } from "@/services/navigation";
import { NO_FILTERS } from "@/stores/filters";

import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";
import { Button } from "../bases/Button";
import { Field } from "../bases/Field";
import { DealCard } from "../cards/DealCard";

const MAX_DEALS = 3;

interface ChosenRestaurantProps {
  id: string;
  name: string;
  /** Left out for a restaurant account, which posts only for its own. */
  onChange?: () => void;
}

/** Shows what is already posted there, so that a scout confirms a deal instead of posting it again. */
export function ChosenRestaurant({ id, name, onChange }: ChosenRestaurantProps) {
  const { restaurant, deals = [] } = useRestaurantDeals(id, NO_FILTERS);
  const now = useNow();
  const isCompact = useIsCompact();
  return (
    <Field label="Restaurant">
      <Box
        className={twMerge(
          "min-h-14 rounded-xl border border-line bg-page",
          !isCompact && "flex-row items-center",
        )}
      >
        <Box className={twMerge("px-3 py-2", !isCompact && "flex-1")}>
          <AppText variant="strong">{restaurant?.name ?? name}</AppText>
          {restaurant && <AppText variant="note">{restaurant.address}</AppText>}
        </Box>
        {onChange && (
          <Button variant="text" label="Change" aria-label="Change restaurant" onPress={onChange} />
        )}
      </Box>
      {deals.length > 0 && (
        <AppText variant="note" className="mt-1">
          {onChange
            ? "Already posted here. If yours is one of these, open it and tap Still here instead."
            : "Already posted here."}
        </AppText>
      )}
      {deals.slice(0, MAX_DEALS).map((deal) => (
        <DealCard key={deal.id} deal={deal} now={now} onOpen={openDeal} />
      ))}
      {deals.length > MAX_DEALS && (
        <Button variant="text" label="Show all" onPress={() => openRestaurant(id, "all")} />
      )}
    </Field>
  );
}

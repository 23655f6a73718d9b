import type { Area, Pin } from "@student-deals/shared/contracts/finding";
import type { Point } from "@student-deals/shared/rules/geo";
import { PAGE_SIZES } from "@student-deals/shared/rules/limits";
import { useState } from "react";
import { View } from "react-native";

import { openDealMenu } from "@/actions/marks";
import { categoryStyles } from "@/config";
import { useLiveDeals } from "@/hooks/deals/useLiveDeals";
import { useNow } from "@/hooks/device/useNow";
import { useRestaurantDeals } from "@/hooks/finding/useRestaurantDeals";
import { openDeal, openRestaurant } from "@/services/navigation";
import { useDealFilters } from "@/stores/filters";
import { isPin } from "@/utils/clusters";
import { pluralize } from "@/utils/countText";

import { AppText } from "../../bases/AppText";
import { Button, IconButton } from "../../bases/Button";
import { LoadingView } from "../../bases/EmptyView";
import { MenuRow } from "../../bases/MenuRow";
import { DealCard } from "../../cards/DealCard";
import { RestaurantHeading } from "../../cards/RestaurantHeading";
import { Sheet } from "../../map/Sheet";

/** The most of the map's height that the sheet covers. */
export const SHEET_SHARE = 0.62;

function RestaurantDeals({
  pin,
  centre,
  onBack,
  onClose,
}: {
  pin: Pin;
  centre: Point;
  onBack?: () => void;
  onClose: () => void;
}) {
  const { restaurant, deals, polledIds, error, reload } = useRestaurantDeals(
    pin.restaurantId,
    useDealFilters(),
  );
  const shown = deals?.slice(0, PAGE_SIZES.dealsPerSection);
  const now = useNow();
  useLiveDeals(shown?.map(({ id }) => id) ?? [], polledIds);
  return (
    <>
      <View className="flex-row items-center">
        {onBack && (
          <IconButton
            icon="chevron-back"
            label="Back to all places here"
            onPress={onBack}
            className="-ml-3"
          />
        )}
        <View className="flex-1">
          <RestaurantHeading restaurant={restaurant ?? pin} centre={centre} />
        </View>
        <IconButton icon="close" label="Close" onPress={onClose} className="-mr-2" />
      </View>
      {!shown && <LoadingView error={error} onRetry={reload} />}
      {shown?.length === 0 && <AppText className="py-4 text-muted">No deals left here.</AppText>}
      {shown?.map((deal) => (
        <DealCard key={deal.id} deal={deal} now={now} onOpen={openDeal} onMenu={openDealMenu} />
      ))}
      {deals && deals.length > PAGE_SIZES.dealsPerSection && (
        <Button
          variant="outline"
          label="Show all"
          onPress={() => openRestaurant(pin.restaurantId, "filtered")}
        />
      )}
    </>
  );
}

function PlacesHere({
  pins,
  onPick,
  onClose,
}: {
  pins: Pin[];
  onPick: (pin: Pin) => void;
  onClose: () => void;
}) {
  const [limit, setLimit] = useState<number>(PAGE_SIZES.items);
  return (
    <>
      <View className="flex-row items-center justify-between">
        <AppText variant="heading" level={2}>{`${pluralize(pins.length, "place")} here`}</AppText>
        <IconButton icon="close" label="Close" onPress={onClose} className="-mr-2" />
      </View>
      <View className="-mx-4">
        {pins.slice(0, limit).map((pin) => {
          const { icon, color } = categoryStyles[pin.category];
          return (
            <MenuRow
              key={pin.restaurantId}
              icon={icon}
              iconColor={color}
              label={pin.name}
              detail={pluralize(pin.count, "deal")}
              onPress={() => onPick(pin)}
            />
          );
        })}
      </View>
      {pins.length > limit && (
        <Button variant="outline" label="Show more" onPress={() => setLimit(limit + PAGE_SIZES.items)} />
      )}
    </>
  );
}

interface PinSheetProps {
  /** One restaurant, or all those of a cluster that cannot split. */
  opened: Pin[];
  /** The map's current pins, since some of the opened ones may have changed or gone. */
  points: (Pin | Area)[];
  centre: Point;
  mapHeight: number;
  onClose: () => void;
}

export function PinSheet({ opened, points, centre, mapHeight, onClose }: PinSheetProps) {
  const isStack = opened.length > 1;
  const [picked, setPicked] = useState(isStack ? undefined : opened[0]);
  const current = new Map(points.filter(isPin).map((pin) => [pin.restaurantId, pin]));
  return (
    <Sheet label="Deals at this pin" maxHeight={mapHeight * SHEET_SHARE} onClose={onClose}>
      {picked ? (
        <RestaurantDeals
          pin={picked}
          centre={centre}
          onBack={isStack ? () => setPicked(undefined) : undefined}
          onClose={onClose}
        />
      ) : (
        <PlacesHere
          pins={opened.flatMap(({ restaurantId }) => current.get(restaurantId) ?? [])}
          onPick={setPicked}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}

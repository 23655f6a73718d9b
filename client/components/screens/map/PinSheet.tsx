import type { Area, Pin } from "@student-deals/shared/contracts/finding";
import type { Point } from "@student-deals/shared/rules/geo";
import { PAGE_SIZES } from "@student-deals/shared/rules/limits";
import { useState } from "react";

import { categoryStyles } from "@/config";
import { FEW_PLACES, isPin } from "@/utils/clusters";
import { pluralize } from "@/utils/countText";
import { directionText } from "@/utils/distanceText";

import { AppText } from "../../bases/AppText";
import { Box } from "../../bases/Box";
import { Button, IconButton } from "../../bases/Button";
import { MenuRow } from "../../bases/MenuRow";
import { Sheet } from "../../map/Sheet";
import { PlaceDeals } from "./PlaceDeals";

/** The most of the map's height that the sheet covers. */
export const SHEET_SHARE = 0.62;

/** One restaurant, those of a cluster, or those that are off the screen. */
export interface OpenedPlaces {
  pins: Pin[];
  areOffScreen?: boolean;
}

function PlaceRows({ pins, from, onPick }: { pins: Pin[]; from?: Point; onPick: (pin: Pin) => void }) {
  const [limit, setLimit] = useState<number>(PAGE_SIZES.items);
  return (
    <Box className="-mx-4">
      {pins.slice(0, limit).map((pin) => {
        const { icon, color } = categoryStyles[pin.category];
        const facts = [pin.offer, pluralize(pin.count, "deal"), from && directionText(from, pin)];
        return (
          <MenuRow
            key={pin.restaurantId}
            icon={icon}
            iconColor={color}
            label={pin.name}
            detail={facts.filter(Boolean).join(" · ")}
            onPress={() => onPick(pin)}
          />
        );
      })}
      {pins.length > limit && (
        <Button variant="text" label="Show more" onPress={() => setLimit(limit + PAGE_SIZES.items)} />
      )}
    </Box>
  );
}

interface PinSheetProps extends OpenedPlaces {
  /** The map's current pins, since some of the opened ones may have changed or gone. */
  points: (Pin | Area)[];
  centre: Point;
  mapHeight: number;
  onPick: (pin: Pin) => void;
  onClose: () => void;
}

/** A few places show their deals at once. More are a list to pick from. */
export function PinSheet({ pins, areOffScreen, points, centre, mapHeight, onPick, onClose }: PinSheetProps) {
  const isList = areOffScreen || pins.length > FEW_PLACES;
  const [picked, setPicked] = useState(!isList && pins.length === 1 ? pins[0] : undefined);
  const current = new Map(points.filter(isPin).map((pin) => [pin.restaurantId, pin]));
  const places = pins.map((pin) => current.get(pin.restaurantId) ?? pin);
  const close = <IconButton icon="close" label="Close" onPress={onClose} className="-mr-2" />;
  const back = (
    <IconButton
      icon="chevron-back"
      label="Back to all places here"
      onPress={() => setPicked(undefined)}
      className="-ml-3"
    />
  );

  function content() {
    if (picked) return <PlaceDeals pin={picked} centre={centre} before={isList && back} after={close} />;
    return (
      <>
        <Box className="-mb-2 flex-row items-center justify-between">
          <AppText variant="label" className="shrink text-muted">
            {`${pluralize(places.length, "place")} ${areOffScreen ? "off the screen" : "here"}`}
          </AppText>
          {close}
        </Box>
        {isList ? (
          <PlaceRows
            pins={places}
            from={areOffScreen ? centre : undefined}
            onPick={(pin) => {
              setPicked(pin);
              onPick(pin);
            }}
          />
        ) : (
          places.map((pin) => <PlaceDeals key={pin.restaurantId} pin={pin} centre={centre} />)
        )}
      </>
    );
  }
  return (
    // A picked place starts from the top.
    <Sheet
      label="Deals at this pin"
      contentKey={picked?.restaurantId}
      maxHeight={mapHeight * SHEET_SHARE}
      onClose={onClose}
    >
      {content()}
    </Sheet>
  );
}

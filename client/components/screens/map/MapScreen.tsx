import type { Point } from "@student-deals/shared/rules/geo";
import { useDeferredValue } from "react";

import { useAreaFilters } from "@/hooks/finding/useAreaFilters";
import { useKnownDeals } from "@/hooks/finding/useKnownDeals";
import type { Size } from "@/utils/camera";

import { FinderPage } from "../../layout/FinderPage";
import { MapFrame } from "../../map/MapFrame";
import { DealMap } from "./DealMap";

/** A tapped chip or a hidden deal's toast shows at once. The pins and their markers follow together, in one low-priority render. */
function SearchedMap({ centre, size }: { centre: Point; size: Size }) {
  const filters = useDeferredValue(useAreaFilters(centre));
  const known = useDeferredValue(useKnownDeals());
  return <DealMap known={known} centre={useDeferredValue(centre)} filters={filters} size={size} />;
}

export function MapScreen() {
  return (
    <FinderPage title="Deals map">
      {(centre) => <MapFrame>{(size) => <SearchedMap centre={centre} size={size} />}</MapFrame>}
    </FinderPage>
  );
}

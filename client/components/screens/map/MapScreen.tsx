import { FinderPage } from "../../layout/FinderPage";
import { MapFrame } from "../../map/MapFrame";
import { DealMap } from "./DealMap";

export function MapScreen() {
  return (
    <FinderPage title="Deals map">
      {(centre) => <MapFrame>{(size) => <DealMap centre={centre} size={size} />}</MapFrame>}
    </FinderPage>
  );
}

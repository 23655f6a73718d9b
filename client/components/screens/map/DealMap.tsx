import type { Pin } from "@student-deals/shared/contracts/finding";
import type { Point } from "@student-deals/shared/rules/geo";
import { useEffect, useEffectEvent, useState } from "react";
import { Keyboard, View } from "react-native";

import { searchArea } from "@/actions/searchArea";
import { useSearchNearMe } from "@/hooks/device/useLocate";
import { useAreaFilters } from "@/hooks/finding/useAreaFilters";
import { useMapCamera } from "@/hooks/finding/useMapCamera";
import { usePins } from "@/hooks/finding/usePins";
import { useAppSettings } from "@/hooks/useAppSettings";
import { showFailure } from "@/stores/overlays";
import { useSearchLocation } from "@/stores/searchLocation";
import { cameraBelow, screenOffset, type Size } from "@/utils/camera";
import { type MapMarker, tapOutcome } from "@/utils/clusters";

import { ClusteredMap } from "../../map/ClusteredMap";
import { LoadingDisc, NearMeButton, SearchAreaButton, ZoomButtons } from "../../map/MapButtons";
import { MapMessage } from "./MapMessage";
import { PinSheet, SHEET_SHARE } from "./PinSheet";

export function DealMap({ centre, size }: { centre: Point; size: Size }) {
  const filters = useAreaFilters(centre);
  const view = useMapCamera(centre, filters.radius, size);
  const { camera, target, moveTo, box, pans, isOffCentre, recentreOn, zoomToNearest } = view;
  const { points, isCurrent, hasNoDeals, error, reload } = usePins(filters, box);
  const isDevice = useSearchLocation(({ place }) => place === null);
  const settings = useAppSettings().data;
  const nearMe = useSearchNearMe();

  // A pan within the same box has no new query of its own, so it asks the old one again.
  const afterPan = useEffectEvent(reload);
  useEffect(() => afterPan(), [pans]);
  const afterAnswer = useEffectEvent(() => isCurrent && zoomToNearest(points));
  useEffect(() => void afterAnswer(), [isCurrent, points]);

  const [opened, setOpened] = useState<{ key: string; pins: Pin[]; filters: typeof filters }>();
  const selection = opened?.filters === filters ? opened : undefined;

  function pressMarker(marker: MapMarker) {
    Keyboard.dismiss();
    const outcome = tapOutcome(marker, camera.zoom);
    if ("zoom" in outcome) {
      setOpened(undefined);
      moveTo({ lat: marker.lat, lng: marker.lng, zoom: outcome.zoom });
      return;
    }
    setOpened({ key: marker.key, pins: outcome.pins, filters });
    const clearOfSheet = (size.height * SHEET_SHARE) / 2;
    if (screenOffset(target(), marker).y > -clearOfSheet / 2)
      moveTo(cameraBelow(marker, target().zoom, clearOfSheet));
  }

  return (
    <>
      <ClusteredMap
        size={size}
        destination={view.destination}
        points={points}
        camera={camera}
        selectedKey={selection?.key}
        search={{ centre, radius: filters.radius, isDevice }}
        settings={settings}
        onMove={view.follow}
        onSettle={view.settle}
        onMarkerPress={pressMarker}
        onBackgroundPress={() => {
          Keyboard.dismiss();
          setOpened(undefined);
        }}
      />
      {selection ? (
        <PinSheet
          key={selection.key}
          opened={selection.pins}
          points={points}
          centre={centre}
          mapHeight={size.height}
          onClose={() => setOpened(undefined)}
        />
      ) : (
        <View pointerEvents="box-none" className="absolute inset-0 justify-between gap-2 p-3">
          <View pointerEvents="box-none" className="items-center gap-2">
            {isOffCentre && <SearchAreaButton onPress={() => void searchArea(target())} />}
            {!isCurrent && !error && points.length === 0 && <LoadingDisc />}
            <MapMessage
              filters={filters}
              centre={centre}
              isEmpty={hasNoDeals}
              error={isCurrent ? null : error}
              hasPins={points.length > 0}
              onRetry={reload}
            />
          </View>
          <View pointerEvents="box-none" className="items-end gap-2">
            <ZoomButtons onZoom={view.zoomBy} />
            <NearMeButton
              busy={nearMe.isPending}
              onPress={() => nearMe.mutate(undefined, { onSuccess: recentreOn, onError: showFailure })}
            />
          </View>
        </View>
      )}
    </>
  );
}

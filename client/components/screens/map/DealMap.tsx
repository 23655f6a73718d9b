import type { AreaFilters } from "@student-deals/shared/contracts/finding";
import type { Point } from "@student-deals/shared/rules/geo";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Keyboard, View } from "react-native";

import { searchArea } from "@/actions/searchArea";
import { isUnreachable } from "@/api/errors";
import { askForPins } from "@/data/pins";
import { useSearchNearMe } from "@/hooks/device/useLocate";
import { useFirstPins } from "@/hooks/finding/useFirstPins";
import type { KnownDeals } from "@/hooks/finding/useKnownDeals";
import { useMapCamera } from "@/hooks/finding/useMapCamera";
import { usePins } from "@/hooks/finding/usePins";
import { useAppSettings } from "@/hooks/useAppSettings";
import { useKey } from "@/hooks/useLiveQuery";
import { useUnreachable } from "@/stores/connection";
import { showFailure } from "@/stores/overlays";
import { useSearchLocation } from "@/stores/searchLocation";
import { cameraMovedBy, screenOffset, type Size } from "@/utils/camera";
import { tapOutcome } from "@/utils/clusters";
import type { MapMarker } from "@/utils/markers";
import { nearestFirst } from "@/utils/openingView";

import { ClusteredMap } from "../../map/ClusteredMap";
import { LoadingDisc, NearMeButton, SearchAreaButton, ZoomButtons } from "../../map/MapButtons";
import { preloadScreens } from "../lazyScreen";
import { MapMessage } from "./MapMessage";
import { type OpenedPlaces, PinSheet, SHEET_SHARE } from "./PinSheet";

interface DealMapProps {
  known: KnownDeals;
  centre: Point;
  filters: AreaFilters;
  size: Size;
}

export function DealMap({ known, centre, filters, size }: DealMapProps) {
  const key = useKey("pins");
  const view = useMapCamera(centre, filters.radius, size, useFirstPins(filters), (reached) =>
    askForPins(key, filters, reached),
  );
  const { camera, target, moveTo, box, isOffCentre, recentreOn, showMatches } = view;
  const { points, elsewhere, isCurrent, hasNoDeals, error, reload } = usePins(known, filters, box);
  const isDevice = useSearchLocation(({ place }) => place === null);
  const settings = useAppSettings().data;
  const isOffline = useUnreachable();
  const nearMe = useSearchNearMe();

  const shownFilters = useRef(filters);
  const afterAnswer = useEffectEvent(() => {
    const matches = points.length > 0 ? points : elsewhere;
    if (!(isCurrent || isUnreachable(error)) || matches.length === 0) return;
    showMatches(matches, shownFilters.current !== filters);
    shownFilters.current = filters;
  });
  useEffect(() => afterAnswer(), [isCurrent, error, points, elsewhere, filters]);

  const hasLoaded = isCurrent || points.length > 0;
  useEffect(() => {
    if (hasLoaded) preloadScreens();
  }, [hasLoaded]);

  const [opened, setOpened] = useState<OpenedPlaces & { key?: string; filters: AreaFilters }>();
  const selection = opened?.filters === filters ? opened : undefined;

  const clearOfSheet = (size.height * SHEET_SHARE) / 2;
  const showAboveSheet = ({ lat, lng }: Point, zoom?: number) =>
    view.nudgeTo(cameraMovedBy({ lat, lng, zoom: zoom ?? target().zoom }, 0, clearOfSheet));

  function pressMarker(marker: MapMarker) {
    Keyboard.dismiss();
    const { pins, camera: closer } = tapOutcome(marker, camera.zoom);
    setOpened(pins && { key: marker.key, pins, filters });
    if (closer && pins) showAboveSheet(closer, closer.zoom);
    else if (closer) moveTo(closer);
    else if (screenOffset(target(), marker).y > -clearOfSheet / 2) showAboveSheet(marker);
  }

  return (
    <>
      <ClusteredMap
        size={size}
        destination={view.destination}
        points={points}
        camera={camera}
        hasSearchAreaButton={isOffCentre}
        onShowOffScreen={
          selection
            ? undefined
            : (pins) => setOpened({ pins: nearestFirst(pins, centre), areOffScreen: true, filters })
        }
        selectedKey={selection?.key}
        search={{ centre, radius: filters.radius, isDevice }}
        settings={settings}
        isOffline={isOffline}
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
          key={selection.pins[0]?.restaurantId}
          pins={selection.pins}
          areOffScreen={selection.areOffScreen}
          points={points}
          centre={centre}
          mapHeight={size.height}
          onPick={(pin) => {
            if (!selection.areOffScreen) return;
            setOpened({ ...selection, key: pin.restaurantId });
            showAboveSheet(pin);
          }}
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

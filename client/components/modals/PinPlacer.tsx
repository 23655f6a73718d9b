import type { Point } from "@student-deals/shared/rules/geo";
import { Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { palette } from "@/config";
import { useMovingCamera } from "@/hooks/finding/useMovingCamera";
import { useNearbyPins } from "@/hooks/finding/useNearbyPins";
import { useAppSettings } from "@/hooks/useAppSettings";
import { useUnreachable } from "@/stores/connection";
import { useSearchLocation } from "@/stores/searchLocation";
import type { Camera } from "@/utils/camera";

import { AppIcon } from "../bases/AppIcon";
import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";
import { Button } from "../bases/Button";
import { TapShield } from "../bases/TapShield";
import type { CanvasProps } from "../map/canvasProps";
import { ZoomButtons } from "../map/MapButtons";
import { MapCanvas } from "../map/MapCanvas";
import { MapFrame } from "../map/MapFrame";

const STREET_ZOOM = 16;
const WHOLE_COUNTRY: Camera = { lat: 39, lng: -98, zoom: 3 };
const PIN_POINTS = 48;

function MapWithNearbyPins({ camera, ...canvas }: Omit<CanvasProps, "markers"> & { camera: Camera }) {
  return <MapCanvas {...canvas} markers={useNearbyPins(camera, canvas.size)} />;
}

interface PinPlacerProps {
  start: Point | null;
  /** The start is the device's position, but too rough to use as it is. */
  isApproximate?: boolean;
  onPlace: (position: Point) => void;
  onCancel: () => void;
}

/** The pin stays in the middle and the map moves under it. */
export function PinPlacer({ start, isApproximate, onPlace, onCancel }: PinPlacerProps) {
  const { camera, destination, moveTo, target, zoomBy, follow, settle } = useMovingCamera(() =>
    start ? { lat: start.lat, lng: start.lng, zoom: STREET_ZOOM } : WHOLE_COUNTRY,
  );
  const { top, bottom } = useSafeAreaInsets();
  const settings = useAppSettings().data;
  const isOffline = useUnreachable();
  const { place, device } = useSearchLocation();
  const centre = place ?? device;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label="Place the pin" onRequestClose={onCancel}>
      <Box className="bg-brand" style={{ paddingTop: top }}>
        <AppText variant="strong" level={2} className="p-4 text-center text-card">
          {isApproximate && "Your location is only approximate. "}
          Move the map until the pin is on the restaurant
        </AppText>
      </Box>
      <MapFrame>
        {(size) => (
          <>
            <MapWithNearbyPins
              camera={camera}
              size={size}
              destination={destination}
              onMarkerPress={({ lat, lng }) => moveTo({ ...target(), lat, lng })}
              search={centre ? { centre, radius: "all", isDevice: !place } : undefined}
              settings={settings}
              isOffline={isOffline}
              onMove={follow}
              onSettle={settle}
            />
            <View
              pointerEvents="none"
              className="absolute inset-0 items-center justify-center"
              style={{ paddingBottom: PIN_POINTS }}
            >
              <AppIcon name="location-sharp" size={PIN_POINTS} color={palette.accent} />
            </View>
            <Box className="absolute bottom-4 right-4">
              <ZoomButtons onZoom={zoomBy} />
            </Box>
          </>
        )}
      </MapFrame>
      <Box className="flex-row justify-center gap-2 bg-card p-4" style={{ paddingBottom: 16 + bottom }}>
        <Button variant="outline" label="Cancel" onPress={onCancel} />
        <Button
          label="Use this spot"
          onPress={() => onPlace({ lat: target().lat, lng: target().lng })}
          className="max-w-sm flex-1"
        />
      </Box>
      <TapShield />
    </Modal>
  );
}

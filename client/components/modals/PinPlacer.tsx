import type { Point } from "@student-deals/shared/rules/geo";
import { useState } from "react";
import { Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { palette } from "@/config";
import { useLandmarks } from "@/hooks/finding/useLandmarks";
import { useAppSettings } from "@/hooks/useAppSettings";
import { useWhereabouts } from "@/stores/whereabouts";
import type { Camera } from "@/utils/camera";

import { Button } from "../bases/Button";
import { Glyph } from "../bases/Glyph";
import { Words } from "../bases/Words";
import type { CanvasProps } from "../map/canvasProps";
import { ZoomButtons } from "../map/MapButtons";
import { MapCanvas } from "../map/MapCanvas";
import { MapFrame } from "../map/MapFrame";

const STREET_ZOOM = 16;
const WHOLE_COUNTRY: Camera = { lat: 39, lng: -98, zoom: 3 };
const PIN_POINTS = 48;

function MapWithLandmarks({ camera, ...canvas }: Omit<CanvasProps, "markers"> & { camera: Camera }) {
  return <MapCanvas {...canvas} markers={useLandmarks(camera, canvas.size)} />;
}

interface PinPlacerProps {
  start: Point | null;
  onPlace: (position: Point) => void;
  onCancel: () => void;
}

/** The pin stays in the middle and the map moves under it. */
export function PinPlacer({ start, onPlace, onCancel }: PinPlacerProps) {
  const [destination, moveTo] = useState(
    start ? { lat: start.lat, lng: start.lng, zoom: STREET_ZOOM } : WHOLE_COUNTRY,
  );
  const [camera, setCamera] = useState(destination);
  const { top, bottom } = useSafeAreaInsets();
  const tileUrl = useAppSettings().data?.mapTileUrl;
  const { place, device } = useWhereabouts();
  const centre = place ?? device;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label="Place the pin" onRequestClose={onCancel}>
      <View className="bg-band" style={{ paddingTop: top }}>
        <Words look="strong" level={2} className="p-4 text-center text-card">
          Move the map until the pin is on the restaurant
        </Words>
      </View>
      <MapFrame>
        {(size) => (
          <>
            <MapWithLandmarks
              camera={camera}
              size={size}
              destination={destination}
              onMarkerPress={({ lat, lng }) => moveTo({ ...camera, lat, lng })}
              search={centre ? { centre, radius: "all", isDevice: !place } : undefined}
              tileUrl={tileUrl}
              onSettle={setCamera}
            />
            <View
              pointerEvents="none"
              className="absolute inset-0 items-center justify-center"
              style={{ paddingBottom: PIN_POINTS }}
            >
              <Glyph name="location-sharp" size={PIN_POINTS} color={palette.accent} />
            </View>
            <View className="absolute bottom-4 right-4">
              <ZoomButtons onZoom={(steps) => moveTo({ ...camera, zoom: camera.zoom + steps })} />
            </View>
          </>
        )}
      </MapFrame>
      <View className="flex-row justify-center gap-2 bg-card p-4" style={{ paddingBottom: 16 + bottom }}>
        <Button look="plain" label="Cancel" onPress={onCancel} />
        <Button
          label="Use this spot"
          onPress={() => onPlace({ lat: camera.lat, lng: camera.lng })}
          className="max-w-sm flex-1"
        />
      </View>
    </Modal>
  );
}

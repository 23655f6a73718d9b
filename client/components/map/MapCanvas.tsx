import { METRES_PER_MILE, type Point, wrapLongitude } from "@student-deals/shared/rules/geo";
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { Circle, type MapMarker, type MapMarkerProps, Marker, type Region } from "react-native-maps";

import { palette } from "@/config";
import {
  boxInView,
  type Camera,
  degreesAcross,
  MAX_ZOOM,
  MIN_ZOOM,
  type Size,
  zoomShowing,
} from "@/utils/camera";
import { labelShift, MARKER_POINTS } from "@/utils/markers";

import type { CanvasProps } from "./canvasProps";
import { CentreDot, faceOf, MarkerFace, markerLabel } from "./MarkerFace";

const MOVE_MS = 300;
const ARRIVED_AFTER_MS = 600;
const WIDEST_DEGREES = 300;
// Long enough for the icon font to draw.
const DRAWN_AFTER_MS = 500;

const coordinateOf = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

function regionOf(asked: Camera, size: Size): Region {
  // No region can be wider than the world, which a tablet's width would otherwise ask for.
  const widest = Math.max(MIN_ZOOM, zoomShowing(WIDEST_DEGREES, size.width));
  const camera = { ...asked, zoom: Math.min(MAX_ZOOM, Math.max(widest, asked.zoom)) };
  const [, south, , north] = boxInView(camera, size);
  return {
    ...coordinateOf(camera),
    latitudeDelta: north - south,
    longitudeDelta: degreesAcross(size.width, camera.zoom),
  };
}

const cameraOf = ({ latitude, longitude, longitudeDelta }: Region, size: Size): Camera => ({
  lat: latitude,
  lng: wrapLongitude(longitude),
  // Across the date line the span can be reported as negative.
  zoom: zoomShowing(longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360, size.width),
});

interface StaticMarkerProps extends MapMarkerProps {
  /** Changes when the children look different. */
  appearance: string;
  children: ReactNode;
}

/** Tracking a custom view redraws it every frame, so it is on only until the present look is drawn. */
function StaticMarker({ appearance, children, ...props }: StaticMarkerProps) {
  const marker = useRef<MapMarker>(null);
  const [drawnAppearance, setDrawnAppearance] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setDrawnAppearance(appearance), DRAWN_AFTER_MS);
    return () => clearTimeout(timer);
  }, [appearance]);
  // Android's tracking notices only changes of layout, so a new colour or figure must be asked for.
  useEffect(() => marker.current?.redraw(), [appearance, drawnAppearance]);
  return (
    <Marker ref={marker} {...props} tracksViewChanges={drawnAppearance !== appearance}>
      {/* Android sizes the picture by the first native child, so that must hold all of it. */}
      <View
        collapsable={false}
        accessible
        accessibilityRole={props.accessibilityRole}
        accessibilityLabel={props.accessibilityLabel}
      >
        {children}
      </View>
    </Marker>
  );
}

export function MapCanvas({ size, destination, markers, selectedKey, search, ...events }: CanvasProps) {
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => regionOf(destination, size));
  const [isReady, setReady] = useState(false);
  const travel = useEffectEvent(() => map.current?.animateToRegion(regionOf(destination, size), MOVE_MS));
  // iOS makes a long move in one jump, and never reports its end.
  const arrival = useRef<ReturnType<typeof setTimeout>>(undefined);
  const arrive = useEffectEvent(() => events.onSettle(cameraOf(regionOf(destination, size), size)));
  useEffect(() => {
    if (!isReady) return;
    const timer = setTimeout(arrive, ARRIVED_AFTER_MS);
    arrival.current = timer;
    travel();
    return () => clearTimeout(timer);
  }, [destination, isReady]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      onMapReady={() => setReady(true)}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChange={(region) => events.onMove(cameraOf(region, size))}
      onRegionChangeComplete={(region) => {
        clearTimeout(arrival.current);
        events.onSettle(cameraOf(region, size));
      }}
      onPress={({ nativeEvent }) => nativeEvent.action !== "marker-press" && events.onBackgroundPress?.()}
    >
      {search && search.radius !== "all" && (
        <Circle
          center={coordinateOf(search.centre)}
          radius={search.radius * METRES_PER_MILE}
          strokeColor={palette.brand}
          strokeWidth={1.5}
          fillColor="transparent"
        />
      )}
      {search && (
        <StaticMarker
          appearance={String(search.isDevice)}
          coordinate={coordinateOf(search.centre)}
          anchor={{ x: 0.5, y: 0.5 }}
          accessibilityLabel="Search centre"
        >
          <CentreDot isDevice={search.isDevice} />
        </StaticMarker>
      )}
      {markers.map((marker) => {
        const face = faceOf(marker, marker.key === selectedKey);
        const shift = labelShift(marker.label);
        return (
          <StaticMarker
            // On iOS a marker's bounds only grow, so one whose size changes is made anew.
            key={`${marker.key} ${shift}`}
            appearance={JSON.stringify(face)}
            coordinate={coordinateOf(marker)}
            // Google's map reads `anchor` and Apple's reads `centerOffset`.
            anchor={{ x: 0.5 - shift / (MARKER_POINTS + (marker.label?.width ?? 0)), y: 0.5 }}
            centerOffset={{ x: shift, y: 0 }}
            zIndex={1}
            stopPropagation
            accessibilityRole="button"
            accessibilityLabel={markerLabel(marker)}
            onPress={() => events.onMarkerPress?.(marker)}
          >
            <MarkerFace {...face} />
          </StaticMarker>
        );
      })}
    </MapView>
  );
}

// Replaces react-native-maps: a map that is ready at once, and reports each move when it ends, but for
// a long one on iOS.
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { Platform, View } from "react-native";

const LONG_MOVE_DEGREES = 1;

export const map = { region: undefined, redrawn: [] as string[], staysUnderWay: false };

export default function MapView({ ref, ...props }) {
  const lastSent = useRef(props.initialRegion);
  useImperativeHandle(ref, () => ({
    animateToRegion(region) {
      const from = lastSent.current;
      const degrees = Math.hypot(region.latitude - from.latitude, region.longitude - from.longitude);
      const isUnreported = Platform.OS === "ios" && degrees > LONG_MOVE_DEGREES;
      map.region = lastSent.current = region;
      if (!map.staysUnderWay && !isUnreported) props.onRegionChangeComplete(region);
    },
  }));
  const ready = useEffectEvent(() => props.onMapReady());
  useEffect(() => ready(), []);
  return <View testID="map" {...props} />;
}

export function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ redraw: () => void map.redrawn.push(props.accessibilityLabel) }));
  return <View testID="marker" {...props} />;
}

export const Circle = (props) => <View testID="circle" {...props} />;

// Replaces react-native-maps: a map that is ready at once, and reports each move when it ends.
import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { View } from "react-native";

export const map = { region: undefined, redrawn: [] as string[], staysUnderWay: false };

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    animateToRegion(region) {
      map.region = region;
      if (!map.staysUnderWay) props.onRegionChangeComplete(region);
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

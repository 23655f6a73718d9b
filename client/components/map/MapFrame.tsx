import { type ReactNode, useState } from "react";
import { View } from "react-native";

import type { Size } from "@/utils/camera";

/** Measures the space for a map. A covered screen measures zero, so it keeps the last real size. */
export function MapFrame({ children }: { children: (size: Size) => ReactNode }) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      testID="map-frame"
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => {
        const { width, height } = layout;
        if (width > 0 && height > 0 && (width !== size?.width || height !== size.height))
          setSize({ width, height });
      }}
    >
      {size && children(size)}
    </View>
  );
}

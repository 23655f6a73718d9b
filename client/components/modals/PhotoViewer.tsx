import { Image, type ImageSource } from "expo-image";
import { type ReactNode, useRef, useState } from "react";
import { Modal, Platform, ScrollView, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { palette, shadows } from "@/config";

import { Box } from "../bases/Box";
import { IconButton } from "../bases/Button";
import { ZoomButtons } from "../map/MapButtons";

const ZOOM = { step: 1.5, max: 5 };
const MAX_START_WIDTH = 680;

/** Scrolls along one axis, and keeps the same spot in the middle when the zoom changes. */
function Panning({ axis, zoom, children }: { axis: "x" | "y"; zoom: number; children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  const last = useRef({ offset: 0, content: 0, frame: 0, zoom });
  const isHorizontal = axis === "x";

  function keepMiddle(width: number, height: number) {
    const { offset, content, frame } = last.current;
    const resized = isHorizontal ? width : height;
    const hasZoomed = zoom !== last.current.zoom;
    Object.assign(last.current, { content: resized, zoom });
    if (hasZoomed)
      scroller.current?.scrollTo({
        [axis]: ((offset + frame / 2) * resized) / content - frame / 2,
        animated: false,
      });
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal={isHorizontal}
      // Pinching, on iOS. A browser has its own.
      maximumZoomScale={isHorizontal ? 1 : ZOOM.max}
      tabIndex={Platform.OS === "web" ? 0 : undefined}
      className={isHorizontal ? "grow-0" : "flex-1"}
      contentContainerClassName="grow justify-center"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent: { layout } }) =>
        (last.current.frame = isHorizontal ? layout.width : layout.height)
      }
      onScroll={({ nativeEvent }) => (last.current.offset = nativeEvent.contentOffset[axis])}
      onContentSizeChange={keepMiddle}
    >
      {children}
    </ScrollView>
  );
}

interface PhotoViewerProps {
  source: ImageSource;
  label: string;
  onClose: () => void;
}

/** Opens at the screen's full width however tall the photo is, so that a menu reads from its top. */
export function PhotoViewer({ source, label, onClose }: PhotoViewerProps) {
  const [zoom, setZoom] = useState(1);
  const [heightPerWidth, setHeightPerWidth] = useState<number>();
  const insets = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width, MAX_START_WIDTH) * zoom;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label="Photo" onRequestClose={onClose}>
      <Box className="flex-1 bg-black" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <Box
          className="absolute right-4 z-10 rounded-full bg-card"
          style={{ ...shadows.raised, top: insets.top + 16 }}
        >
          <IconButton icon="close" label="Close the photo" color={palette.ink} onPress={onClose} />
        </Box>
        <Panning axis="y" zoom={zoom}>
          <Panning axis="x" zoom={zoom}>
            <Image
              source={source}
              accessibilityLabel={label}
              allowDownscaling={false}
              onLoad={({ source: loaded }) => setHeightPerWidth(loaded.height / loaded.width)}
              style={{ width, height: width * (heightPerWidth ?? 1) }}
            />
          </Panning>
        </Panning>
        <Box className="absolute right-4" style={{ bottom: insets.bottom + 16 }}>
          <ZoomButtons
            onZoom={(steps) => setZoom(Math.min(ZOOM.max, Math.max(1, zoom * ZOOM.step ** steps)))}
          />
        </Box>
      </Box>
    </Modal>
  );
}

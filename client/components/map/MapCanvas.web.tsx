import { lazy, Suspense } from "react";

import type { CanvasProps } from "./canvasProps";

const LeafletCanvas = lazy(async () => ({
  default: (await import("./leaflet/LeafletCanvas")).LeafletCanvas,
}));

export function MapCanvas(props: CanvasProps) {
  return (
    <Suspense>
      <LeafletCanvas {...props} />
    </Suspense>
  );
}

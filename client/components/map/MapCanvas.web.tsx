import { lazyChunk } from "../bases/lazyChunk";

export const leaflet = lazyChunk(() => import("./leaflet/LeafletCanvas"));

export const MapCanvas = leaflet.component(({ LeafletCanvas }) => LeafletCanvas);

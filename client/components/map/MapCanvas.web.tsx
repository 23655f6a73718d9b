import { loadedLater } from "../bases/loadedLater";

export const leaflet = loadedLater(() => import("./leaflet/LeafletCanvas"));

export const MapCanvas = leaflet.component(({ LeafletCanvas }) => LeafletCanvas);

import { loadedLater } from "../bases/loadedLater";

const leaflet = loadedLater(() => import("./leaflet/LeafletCanvas"));
leaflet.preload();

export const MapCanvas = leaflet.component(({ LeafletCanvas }) => LeafletCanvas);

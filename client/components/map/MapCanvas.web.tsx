export { LeafletCanvas as MapCanvas } from "./leaflet/LeafletCanvas";

export { MapScreen as default } from "@/components/screens/map/MapScreen";

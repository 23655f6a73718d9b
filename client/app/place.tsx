export { PlaceScreen as default } from "@/components/screens/PlaceScreen";

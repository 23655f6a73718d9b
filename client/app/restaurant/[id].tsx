export { RestaurantScreen as default } from "@/components/screens/RestaurantScreen";

export { PointsScreen as default } from "@/components/screens/profile/PointsScreen";

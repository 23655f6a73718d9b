export { StashScreen as default } from "@/components/screens/StashScreen";

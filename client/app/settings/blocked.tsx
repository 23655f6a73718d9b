export { BlockedScreen as default } from "@/components/screens/settings/BlockedScreen";

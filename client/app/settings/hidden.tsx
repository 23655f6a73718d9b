export { HiddenScreen as default } from "@/components/screens/settings/HiddenScreen";

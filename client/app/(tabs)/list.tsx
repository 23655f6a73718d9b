export { ListScreen as default } from "@/components/screens/ListScreen";

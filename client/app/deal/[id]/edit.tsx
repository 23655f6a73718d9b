export { EditScreen as default } from "@/components/screens/deal/EditScreen";

export { DealScreen as default } from "@/components/screens/deal/DealScreen";

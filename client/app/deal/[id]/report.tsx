export { ReportScreen as default } from "@/components/screens/deal/ReportScreen";

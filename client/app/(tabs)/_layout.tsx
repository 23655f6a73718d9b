export { TabsFrame as default } from "@/components/screens/TabsFrame";

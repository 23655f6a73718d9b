export { TabsFrame as default } from "@/components/layout/TabsFrame";

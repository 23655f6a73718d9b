export { PostScreen as default } from "@/components/screens/PostScreen";

import { laterScreen } from "@/components/screens/laterScreen";

export default laterScreen("NotFoundScreen");

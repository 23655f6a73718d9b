import { lazyScreen } from "@/components/screens/lazyScreen";

export default lazyScreen("UpdatesScreen");

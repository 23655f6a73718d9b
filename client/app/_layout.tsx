import "@/api/withoutEval";
import "@/global.css";

export { AppRoot as default, CrashScreen as ErrorBoundary } from "@/components/screens/AppRoot";

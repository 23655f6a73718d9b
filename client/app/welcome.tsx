export { WelcomeScreen as default } from "@/components/screens/WelcomeScreen";

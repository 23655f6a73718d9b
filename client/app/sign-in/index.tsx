export { SignInScreen as default } from "@/components/screens/SignInScreen";

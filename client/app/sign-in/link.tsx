export { SignInLinkScreen as default } from "@/components/screens/SignInLinkScreen";

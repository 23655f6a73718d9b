export { DeleteAccountScreen as default } from "@/components/screens/settings/DeleteAccountScreen";

export { ModerationScreen as default } from "@/components/screens/moderation/ModerationScreen";

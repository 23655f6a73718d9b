import * as SMS from "expo-sms";
import { Share } from "react-native";

export type ShareOutcome = "handed-over" | "copied" | "unavailable";

export async function shareMessage(message: string): Promise<ShareOutcome> {
  await Share.share({ message });
  return "handed-over";
}

export async function textMessage(message: string): Promise<ShareOutcome> {
  if (!(await SMS.isAvailableAsync())) return "unavailable";
  await SMS.sendSMSAsync([], message);
  return "handed-over";
}

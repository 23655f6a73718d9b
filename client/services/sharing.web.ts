import { setStringAsync } from "expo-clipboard";

import { isPhoneBrowser } from "./browser";
import type { ShareOutcome } from "./sharing";

const copy = async (message: string): Promise<ShareOutcome> =>
  (await setStringAsync(message)) ? "copied" : "unavailable";

export async function shareMessage(message: string): Promise<ShareOutcome> {
  if (typeof navigator.share !== "function") return copy(message);
  try {
    await navigator.share({ text: message });
  } catch (error) {
    const closedByUser = error instanceof DOMException && error.name === "AbortError";
    if (!closedByUser) return copy(message);
  }
  return "handed-over";
}

export async function textMessage(message: string): Promise<ShareOutcome> {
  if (!isPhoneBrowser()) return copy(message);
  location.href = `sms:?&body=${encodeURIComponent(message)}`;
  return "handed-over";
}

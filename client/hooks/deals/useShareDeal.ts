import type { Deal } from "@student-deals/shared/contracts/shapes";

import { serverUrl } from "@/services/serverUrl";
import { shareMessage, type ShareOutcome, textMessage } from "@/services/sharing";
import { showFailure, showToast } from "@/stores/overlays";

import { useAppSettings } from "../useAppSettings";

export function useShareDeal({ id, title, restaurant }: Deal) {
  const publicUrl = useAppSettings().data?.publicUrl ?? serverUrl;
  const message = `${title} at ${restaurant.name}: ${publicUrl}/deal/${id}`;

  const sendBy = (send: (message: string) => Promise<ShareOutcome>, unavailable: string) => () => {
    send(message).then((outcome) => {
      if (outcome === "copied") showToast({ message: "Link copied. Paste it into a message." });
      if (outcome === "unavailable") showFailure(new Error(unavailable));
    }, showFailure);
  };

  return {
    share: sendBy(shareMessage, "Sharing isn't available here."),
    text: sendBy(textMessage, "This device can't send text messages. Try Share instead."),
  };
}

import type { VoteKind } from "@student-deals/shared/contracts/deals";
import type { Deal } from "@student-deals/shared/contracts/shapes";
import { useRef } from "react";

import { openDirections } from "@/services/links";
import { ask, showFailure } from "@/stores/overlays";

import { useOnForeground } from "../device/useForeground";

/** Opens the maps app, and asks once for a vote when the student comes back. `vote` is null when they cannot. */
export function useDirections(deal: Deal, vote: ((kind: VoteKind) => void) | null): () => void {
  const trip = useRef<"not-made" | "under-way" | "asked-about">("not-made");

  useOnForeground(() => {
    if (trip.current !== "under-way" || !vote) return;
    trip.current = "asked-about";
    void ask<VoteKind>({
      title: "Was it still there?",
      message: `${deal.title} at ${deal.restaurant.name}`,
      choices: [
        { answer: "still", label: "Yes, still here", variant: "primary" },
        { answer: "gone", label: "No, it's gone" },
      ],
      dismissLabel: "I didn't go",
    }).then((kind) => kind && vote(kind));
  });

  return () => {
    if (trip.current === "not-made") trip.current = "under-way";
    openDirections(deal.restaurant).catch(showFailure);
  };
}

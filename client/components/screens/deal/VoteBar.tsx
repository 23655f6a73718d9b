import type { DealViewer, VoteKind } from "@student-deals/shared/contracts/deals";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Box } from "../../bases/Box";
import { Button } from "../../bases/Button";

export const VOTES = [
  { kind: "still", label: "Still here", icon: "checkmark-circle", variant: "primary" },
  { kind: "gone", label: "Gone now", icon: "close-circle", variant: "dangerOutline" },
] as const;

interface VoteBarProps {
  viewer: DealViewer;
  disabled: boolean;
  sending: VoteKind | null;
  onVote: (kind: VoteKind) => void;
  /** Shown above the buttons. */
  children: ReactNode;
}

export function VoteBar({ viewer, disabled, sending, onVote, children }: VoteBarProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Box className="border-t border-line bg-card" style={{ paddingBottom: bottom }}>
      <Box className="w-full max-w-column gap-2 self-center px-4 py-3">
        {children}
        <Box className="flex-row gap-2">
          {VOTES.map(({ kind, label, icon, variant }) => (
            <Button
              key={kind}
              label={label}
              variant={variant}
              icon={viewer.vote === kind && !viewer.voteWasReset ? icon : `${icon}-outline`}
              busy={sending === kind}
              disabled={disabled}
              limitScaling
              onPress={() => onVote(kind)}
              className={kind === "gone" ? "flex-1 border-danger px-0" : "flex-1 px-0"}
            />
          ))}
        </Box>
      </Box>
    </Box>
  );
}

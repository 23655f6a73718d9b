import type { DealViewer } from "@student-deals/shared/contracts/deals";
import { POINTS } from "@student-deals/shared/rules/points";

import { useIsCompact } from "@/hooks/ui/useIsCompact";
import { dateTimeText } from "@/utils/timeText";

import { GoneMeter } from "../../badges/GoneMeter";
import { AppText } from "../../bases/AppText";
import { Box } from "../../bases/Box";
import { VOTES } from "./VoteBar";

interface VoteStatusProps {
  goneCount: number;
  viewer: DealViewer;
  isGuest: boolean;
  /** Why voting is not possible, if it is not. */
  blockedReason: string | null;
  now: number;
}

function ownVoteText({ viewer: { vote, voteWasReset, earnsAt }, isGuest, now }: VoteStatusProps): string {
  if (isGuest) return `Sign in to vote, for +${POINTS.vote}`;
  const ownVote = VOTES.find(({ kind }) => kind === vote);
  if (!ownVote) return `Been there? Vote to earn +${POINTS.vote}`;
  const pay =
    earnsAt && Date.parse(earnsAt) > now
      ? `Pays again ${dateTimeText(earnsAt, now)}.`
      : `Voting again earns +${POINTS.vote}.`;
  if (voteWasReset) return `Your Gone vote was reset, as the deal was confirmed or restored since. ${pay}`;
  return `You voted ${ownVote.label}, and can change it. ${pay}`;
}

export function VoteStatus(props: VoteStatusProps) {
  const isCompact = useIsCompact();
  return (
    <Box className={isCompact ? "gap-1" : "flex-row items-center gap-3"}>
      <AppText variant="note" className={isCompact ? "w-full" : "flex-1"}>
        {props.blockedReason ?? ownVoteText(props)}
      </AppText>
      <GoneMeter goneCount={props.goneCount} />
    </Box>
  );
}

import type { DealViewer } from "@student-deals/shared/contracts/deals";
import { POINTS } from "@student-deals/shared/rules/points";
import { View } from "react-native";

import { momentText } from "@/utils/timeText";

import { GoneMeter } from "../../badges/GoneMeter";
import { useIsCramped } from "../../bases/useIsCramped";
import { Words } from "../../bases/Words";
import { VOTES } from "./VoteBar";

interface VoteStandingProps {
  goneCount: number;
  viewer: DealViewer;
  isGuest: boolean;
  /** Why voting is not possible, if it is not. */
  barrier: string | null;
  now: number;
}

function standingText({ viewer: { vote, earnsAt }, isGuest, now }: VoteStandingProps): string {
  if (isGuest) return `Sign in and vote to earn +${POINTS.vote}`;
  const standing = VOTES.find(({ kind }) => kind === vote);
  if (!standing) return `Been there? Vote to earn +${POINTS.vote}`;
  const pay =
    earnsAt && Date.parse(earnsAt) > now
      ? `Pays again ${momentText(earnsAt, now)}.`
      : `Voting again earns +${POINTS.vote}.`;
  return `You voted ${standing.label}, and can change it. ${pay}`;
}

export function VoteStanding(props: VoteStandingProps) {
  const isCramped = useIsCramped();
  return (
    <View className={isCramped ? "gap-1" : "flex-row items-center gap-3"}>
      <Words look="note" className={isCramped ? "w-full" : "flex-1"}>
        {props.barrier ?? standingText(props)}
      </Words>
      <GoneMeter goneCount={props.goneCount} />
    </View>
  );
}

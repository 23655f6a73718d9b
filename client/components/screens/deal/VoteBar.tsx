import type { DealViewer, VoteKind } from "@student-deals/shared/contracts/deals";
import type { Deal } from "@student-deals/shared/contracts/shapes";
import { POINTS } from "@student-deals/shared/rules/points";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { momentText } from "@/utils/timeText";

import { GoneMeter } from "../../badges/GoneMeter";
import { Button } from "../../bases/Button";
import { Words } from "../../bases/Words";

const VOTES = [
  { kind: "still", label: "Still here", icon: "checkmark-circle", look: "main" },
  { kind: "gone", label: "Gone now", icon: "close-circle", look: "wary" },
] as const;

interface VoteBarProps {
  deal: Deal;
  viewer: DealViewer;
  isGuest: boolean;
  /** Why voting is not possible, if it is not. */
  barrier: string | null;
  sending: VoteKind | null;
  now: number;
  onVote: (kind: VoteKind) => void;
}

function standingText({ viewer: { vote, earnsAt }, isGuest, now }: VoteBarProps): string {
  if (isGuest) return `Sign in and vote to earn +${POINTS.vote}`;
  const standing = VOTES.find(({ kind }) => kind === vote);
  if (!standing) return `Been there? Vote to earn +${POINTS.vote}`;
  const pay =
    earnsAt && Date.parse(earnsAt) > now
      ? `Pays again ${momentText(earnsAt, now)}.`
      : `Voting again earns +${POINTS.vote}.`;
  return `You voted ${standing.label}, and can change it. ${pay}`;
}

export function VoteBar(props: VoteBarProps) {
  const { deal, viewer, barrier, sending, onVote } = props;
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="border-t border-line bg-card" style={{ paddingBottom: bottom }}>
      <View className="w-full max-w-column gap-2 self-center px-4 py-3">
        <View className="flex-row items-center gap-3">
          <Words look="note" className="flex-1">
            {barrier ?? standingText(props)}
          </Words>
          <GoneMeter goneCount={deal.goneCount} />
        </View>
        <View className="flex-row gap-2">
          {VOTES.map(({ kind, label, icon, look }) => (
            <Button
              key={kind}
              label={label}
              look={look}
              icon={viewer.vote === kind ? icon : `${icon}-outline`}
              busy={sending === kind}
              disabled={barrier !== null}
              onPress={() => onVote(kind)}
              className={kind === "gone" ? "flex-1 border-danger px-2" : "flex-1 px-2"}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

import type { TopScout } from "@student-deals/shared/contracts/scouts";
import type { Point } from "@student-deals/shared/rules/geo";
import { twMerge } from "tailwind-merge";

import { useTopScouts } from "@/hooks/account/useScouting";
import { useViewerId } from "@/stores/account";
import { numberText } from "@/utils/countText";

import { LevelMedal } from "../../badges/LevelMedal";
import { AppText } from "../../bases/AppText";
import { Box } from "../../bases/Box";
import { Pill } from "../../bases/Pill";
import { ProfileCard } from "./ProfileCard";

function ScoutRow({
  scout: { id, displayName, level, confirmations },
  rank,
}: {
  scout: TopScout;
  rank: number;
}) {
  const isViewer = useViewerId() === id;
  const name = isViewer ? `${displayName} (you)` : displayName;
  const people = `${numberText(confirmations)} ${confirmations === 1 ? "person" : "people"}`;
  return (
    <Box
      accessible
      role="group"
      aria-label={`${rank}. ${name}, confirmed by ${people}`}
      className={twMerge(
        "mx-2 flex-row items-center gap-2.5 rounded-lg px-2 py-1.5",
        isViewer && "bg-brandTint",
      )}
    >
      <AppText
        variant="heading"
        limitScaling
        className={twMerge("min-w-4 text-center", rank === 1 ? "text-points" : "text-muted")}
      >
        {rank}
      </AppText>
      <LevelMedal level={level} size={36} />
      <Box className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="strong" className="shrink">
          {name}
        </AppText>
        <AppText variant="note">{people}</AppText>
      </Box>
    </Box>
  );
}

export function TopScouts({ centre }: { centre: Point }) {
  const scouts = useTopScouts(centre);
  if (!scouts) return null;
  // Equal counts share a place.
  const rankOf = (scout: TopScout) =>
    scouts.findIndex(({ confirmations }) => confirmations === scout.confirmations) + 1;
  return (
    <ProfileCard
      title="Top scouts here"
      aside={<Pill tone="good" icon="trophy-outline" text="This month" />}
      note={
        scouts.length > 0
          ? "By how many different people confirmed their deals."
          : "First place is open. Post a deal that others confirm."
      }
    >
      {scouts.map((scout) => (
        <ScoutRow key={scout.id} scout={scout} rank={rankOf(scout)} />
      ))}
    </ProfileCard>
  );
}

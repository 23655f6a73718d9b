import type { Claim, ClaimAction } from "@student-deals/shared/contracts/restaurants";
import { useState } from "react";

import { useNow } from "@/hooks/device/useNow";
import { useClaimDecision, useClaims } from "@/hooks/moderation/useModeration";
import { ask } from "@/stores/overlays";
import { CLAIM_TEXTS } from "@/utils/claimText";
import { ageText } from "@/utils/timeText";

import { AppText } from "../../bases/AppText";
import { Box } from "../../bases/Box";
import { Button } from "../../bases/Button";
import { Card } from "../../bases/Card";
import { Chip } from "../../bases/Chip";
import { EmptyView } from "../../bases/EmptyView";
import { LongList } from "../../bases/LongList";
import { Pill } from "../../bases/Pill";

const ACTIONS = [
  {
    action: "confirm",
    label: "Confirm",
    leadsTo: "confirmed",
    consequence: "can then correct the restaurant and end any deal there. Any other holder is released.",
  },
  {
    action: "release",
    label: "Release",
    leadsTo: "released",
    consequence: "can then no longer post for it, and their deals stop being Official.",
  },
] as const satisfies ({ action: ClaimAction } & Record<string, string>)[];

function ClaimCard({ claim }: { claim: Claim }) {
  const { restaurant, state, claimant, note, address, menuUrl, createdAt } = claim;
  const deciding = useClaimDecision(claimant.id);

  // New claims arrive at the top and move the cards, so the question names whose claim was tapped.
  async function decide({ action, label, consequence }: (typeof ACTIONS)[number]) {
    const answer = await ask({
      title: `${label} this claim to ${restaurant.name}?`,
      message: `${claimant.email} ${consequence}`,
      choices: [{ answer: action, label, variant: action === "confirm" ? "primary" : "danger" }],
    });
    if (answer) deciding.mutate(answer);
  }

  return (
    <Card className="gap-2 p-3">
      <Box className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="strong" className="shrink">
          {restaurant.name}
        </AppText>
        <Pill {...CLAIM_TEXTS[state].pill} />
      </Box>
      <AppText variant="note">{restaurant.address}</AppText>
      <AppText selectable>{`Claimed by ${claimant.email}, ${ageText(createdAt, useNow())}`}</AppText>
      {address && address !== restaurant.address && (
        <AppText selectable variant="note">{`Their address: ${address}`}</AppText>
      )}
      {menuUrl && <AppText selectable variant="note">{`Their menu link: ${menuUrl}`}</AppText>}
      {note ? <AppText>{`Their reason: ${note}`}</AppText> : null}
      <Box className="flex-row flex-wrap gap-2">
        {ACTIONS.filter(({ leadsTo }) => leadsTo !== state).map((choice) => (
          <Button
            key={choice.action}
            variant={choice.action === "confirm" ? "outline" : "dangerOutline"}
            label={choice.label}
            aria-label={`${choice.label} the claim of ${claimant.email}`}
            busy={deciding.isPending && deciding.variables === choice.action}
            onPress={() => decide(choice)}
            className="min-h-11 grow"
          />
        ))}
      </Box>
    </Card>
  );
}

export function Claims() {
  const [showsDecided, setShowsDecided] = useState(false);
  const { pages, ...source } = useClaims(showsDecided ? "all" : "undecided");
  return (
    <LongList
      items={pages?.flatMap(({ claims }) => claims)}
      keyOf={({ claimant }) => claimant.id}
      renderRow={(claim) => <ClaimCard key={claim.claimant.id} claim={claim} />}
      source={source}
      header={
        <Box className="items-start pt-1">
          <Chip
            role="checkbox"
            label="Include decided claims"
            chosen={showsDecided}
            onPress={() => setShowsDecided(!showsDecided)}
          />
        </Box>
      }
      empty={
        <EmptyView icon="checkmark-done-outline" title={showsDecided ? "No claims" : "No claims to decide"} />
      }
    />
  );
}

import type { Person } from "@student-deals/shared/contracts/shapes";

import { palette } from "@/config";

import { Button } from "../bases/Button";
import { Glyph } from "../bases/Glyph";
import { Words } from "../bases/Words";
import { ActionCard } from "./ActionCard";

interface PersonCardProps {
  person: Person;
  action: string;
  busy?: boolean;
  onAction: () => void;
}

export function PersonCard({ person: { displayName }, action, busy, onAction }: PersonCardProps) {
  return (
    <ActionCard
      className="py-1 pl-4"
      action={
        <Button
          look="bare"
          label={action}
          aria-label={`${action} ${displayName}`}
          busy={busy}
          onPress={onAction}
        />
      }
    >
      <Glyph name="person-circle-outline" size={28} color={palette.muted} />
      <Words look="strong" className="flex-1">
        {displayName}
      </Words>
    </ActionCard>
  );
}

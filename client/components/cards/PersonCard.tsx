import type { Person } from "@student-deals/shared/contracts/shapes";

import { palette } from "@/config";

import { AppIcon } from "../bases/AppIcon";
import { AppText } from "../bases/AppText";
import { Button } from "../bases/Button";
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
          variant="text"
          label={action}
          aria-label={`${action} ${displayName}`}
          busy={busy}
          onPress={onAction}
        />
      }
    >
      <AppIcon name="person-circle-outline" size={28} color={palette.muted} />
      <AppText variant="strong" className="flex-1">
        {displayName}
      </AppText>
    </ActionCard>
  );
}

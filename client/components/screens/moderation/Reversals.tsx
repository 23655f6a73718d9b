import type { Deal, Person } from "@student-deals/shared/contracts/shapes";

import { useNow } from "@/hooks/device/useNow";
import { useRemovedDeals, useReversal, useSuspendedUsers } from "@/hooks/moderation/useModeration";
import { openDeal } from "@/services/navigation";
import { whyEndedText } from "@/utils/statusText";

import { AppText } from "../../bases/AppText";
import { Button } from "../../bases/Button";
import { EmptyView } from "../../bases/EmptyView";
import { LongList } from "../../bases/LongList";
import { DealCard } from "../../cards/DealCard";
import { PersonCard } from "../../cards/PersonCard";

function RemovedDeal({ deal }: { deal: Deal }) {
  const { mutate, isPending } = useReversal(deal.id);
  const now = useNow();
  return (
    <DealCard deal={deal} now={now} centre={null} onOpen={openDeal}>
      <AppText variant="note" className="px-3 pb-2">
        {whyEndedText(deal, now, false)}
      </AppText>
      <Button
        variant="outline"
        label="Restore"
        aria-label={`Restore ${deal.title}`}
        busy={isPending}
        onPress={() => mutate("restore")}
        className="m-2 mt-0"
      />
    </DealCard>
  );
}

export function RemovedDeals() {
  const { pages, ...source } = useRemovedDeals();
  return (
    <LongList
      items={pages?.flatMap(({ deals }) => deals)}
      keyOf={({ id }) => id}
      renderRow={(deal) => <RemovedDeal deal={deal} />}
      source={source}
      empty={<EmptyView icon="checkmark-done-outline" title="No removed deals" />}
    />
  );
}

function SuspendedUser({ person }: { person: Person }) {
  const { mutate, isPending } = useReversal(person.id);
  return (
    <PersonCard person={person} action="Unsuspend" busy={isPending} onAction={() => mutate("unsuspend")} />
  );
}

export function SuspendedUsers() {
  const { pages, ...source } = useSuspendedUsers();
  return (
    <LongList
      items={pages?.flatMap(({ users }) => users)}
      keyOf={({ id }) => id}
      renderRow={(person) => <SuspendedUser person={person} />}
      source={source}
      empty={<EmptyView icon="checkmark-done-outline" title="No suspended users" />}
    />
  );
}

import { useQueue } from "@/hooks/moderation/useQueue";

import { EmptyView } from "../../bases/EmptyView";
import { LongList } from "../../bases/LongList";
import { ReportCard } from "./ReportCard";

export function ReportQueue() {
  const { cards, catchUp, source } = useQueue();
  return (
    <LongList
      items={cards}
      keyOf={({ shown }) => shown.dealId}
      renderRow={(card) => <ReportCard key={card.shown.dealId} {...card} onCatchUp={catchUp} />}
      source={source}
      empty={<EmptyView icon="checkmark-done-outline" title="No open reports" />}
    />
  );
}

import { palette } from "@/config";
import type { MarkedDeal } from "@/hooks/marks/useMarkedDeals";

import { AppIcon } from "../bases/AppIcon";
import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";
import { Button } from "../bases/Button";
import { ActionCard } from "./ActionCard";

interface AbsentDealCardProps {
  marked: MarkedDeal;
  action: string;
  onAction: () => void;
}

/** The row of a saved or hidden deal that the device has no copy of. */
export function AbsentDealCard({ marked: { isMissing, lastTitle }, action, onAction }: AbsentDealCardProps) {
  const title = lastTitle ?? (isMissing ? "A deal that you saved" : "This deal didn't load");
  return (
    <ActionCard
      className="bg-page py-2 pl-4"
      action={<Button variant="text" label={action} aria-label={`${action} ${title}`} onPress={onAction} />}
    >
      <AppIcon
        name={isMissing ? "close-circle-outline" : "cloud-offline-outline"}
        size={28}
        color={palette.muted}
      />
      <Box className="flex-1">
        <AppText variant="strong" className="text-muted">
          {title}
        </AppText>
        <AppText variant="note">
          {isMissing
            ? "No longer there. It was deleted, or is being reviewed."
            : "It will when you reconnect."}
        </AppText>
      </Box>
    </ActionCard>
  );
}

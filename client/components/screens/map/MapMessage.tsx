import type { AreaFilters } from "@student-deals/shared/contracts/finding";
import type { Point } from "@student-deals/shared/rules/geo";

import { isUnreachable } from "@/api/errors";
import { shadows } from "@/config";
import { noDealsText } from "@/utils/filterText";

import { AppText } from "../../bases/AppText";
import { Button } from "../../bases/Button";
import { Card } from "../../bases/Card";
import { NoDealsActions } from "../../finding/NoDeals";

interface MapMessageProps {
  filters: AreaFilters;
  centre: Point;
  isEmpty: boolean;
  hasPins: boolean;
  error: Error | null;
  onRetry: () => void;
}

/** The map's empty and error states. Offline with pins to show, the banner says enough. */
export function MapMessage({ filters, centre, isEmpty, hasPins, error, onRetry }: MapMessageProps) {
  const failure = hasPins && isUnreachable(error) ? null : error;
  if (!failure && (hasPins || !isEmpty)) return null;
  return (
    <Card className="z-10 w-full max-w-sm gap-2 p-4" style={shadows.raised}>
      <AppText variant="strong" className="mb-1 text-center">
        {failure?.message ?? noDealsText(filters)}
      </AppText>
      {failure ? (
        <Button label="Try again" onPress={onRetry} />
      ) : (
        <NoDealsActions filters={filters} centre={centre} />
      )}
    </Card>
  );
}

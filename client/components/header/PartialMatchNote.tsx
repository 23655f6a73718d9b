import type { Point } from "@student-deals/shared/rules/geo";

import { palette } from "@/config";
import { usePartialMatch } from "@/hooks/finding/usePartialMatch";

import { AppIcon } from "../bases/AppIcon";
import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";

/** Says so when the results match only a part of the search. */
export function PartialMatchNote({ centre }: { centre: Point }) {
  const { asked, shown } = usePartialMatch(centre);
  if (!shown) return null;
  return (
    <Box role="note" aria-live="polite" className="bg-youTint">
      <Box className="w-full max-w-column flex-row items-center gap-2 self-center px-4 py-1.5">
        <AppIcon name="information-circle-outline" size={18} color={palette.you} />
        <AppText variant="note" limitScaling numberOfLines={3} className="flex-1 text-ink">
          {`Nothing matches “${asked}”. Showing “${shown}”.`}
        </AppText>
      </Box>
    </Box>
  );
}

import { GONE_VOTES_TO_REMOVE } from "@student-deals/shared/rules/status";
import { twMerge } from "tailwind-merge";

import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";

export function GoneMeter({ goneCount }: { goneCount: number }) {
  return (
    <Box
      accessible
      role="img"
      aria-label={`Gone votes: ${goneCount} of ${GONE_VOTES_TO_REMOVE}`}
      className="flex-row items-center gap-1"
    >
      {Array.from({ length: GONE_VOTES_TO_REMOVE }, (_, index) => (
        <Box
          key={index}
          className={twMerge("h-2 w-4 rounded-full bg-line", index < goneCount && "bg-danger")}
        />
      ))}
      <AppText variant="label" className="ml-1">{`${goneCount}/${GONE_VOTES_TO_REMOVE} gone`}</AppText>
    </Box>
  );
}

import { GONE_VOTES_TO_REMOVE } from "@student-deals/shared/rules/status";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { AppText } from "../bases/AppText";

export function GoneMeter({ goneCount }: { goneCount: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Gone votes: ${goneCount} of ${GONE_VOTES_TO_REMOVE}`}
      className="flex-row items-center gap-1"
    >
      {Array.from({ length: GONE_VOTES_TO_REMOVE }, (_, index) => (
        <View
          key={index}
          className={twMerge("h-2 w-4 rounded-full bg-line", index < goneCount && "bg-danger")}
        />
      ))}
      <AppText variant="label" className="ml-1">{`${goneCount}/${GONE_VOTES_TO_REMOVE} gone`}</AppText>
    </View>
  );
}

import { router } from "expo-router";

import { pluralize } from "@/utils/countText";

import { Button } from "../bases/Button";

/** Says when hiding or blocking is why deals are missing, and leads to where that is undone. */
export function HiddenNote({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <Button
      variant="text"
      icon="eye-off-outline"
      label={`${pluralize(count, "deal")} hidden. Open Settings`}
      onPress={() => router.push("/settings")}
    />
  );
}

import { router } from "expo-router";

import { counted } from "@/utils/countText";

import { Button } from "../bases/Button";

/** Says when hiding or blocking is why deals are missing, and leads to where that is undone. */
export function HiddenNote({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <Button
      look="bare"
      icon="eye-off-outline"
      label={`${counted(count, "deal")} hidden. Open Settings`}
      onPress={() => router.push("/settings")}
    />
  );
}

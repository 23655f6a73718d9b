import { Platform } from "react-native";

import { Button } from "../bases/Button";

/** Shows only while focused. The tab bar comes after a list that may never end. */
export function SkipToTabs() {
  if (Platform.OS !== "web") return null;
  return (
    <Button
      variant="outline"
      label="Skip to tabs"
      limitScaling
      onPress={() => document.querySelector<HTMLElement>("[role=tab][aria-selected=true]")?.focus()}
      className="-top-20 left-2 z-30 min-h-11 web:fixed web:focus:top-1.5"
    />
  );
}

import { usePathname } from "expo-router";
import { useEffect } from "react";

import { useOverlays } from "@/stores/overlays";

import { AppText } from "../bases/AppText";
import { Button } from "../bases/Button";
import { Dialog } from "../bases/Dialog";

function dismissOnNavigation() {
  const { question } = useOverlays.getState();
  if (!question?.outlivesScreen) question?.reply(null);
}

/** Shows whatever `ask` is asking. */
export function QuestionDialog() {
  const question = useOverlays((overlays) => overlays.question);
  const pathname = usePathname();
  useEffect(dismissOnNavigation, [pathname]);
  if (!question) return null;
  const { title, message, choices, dismissLabel = "Cancel", reply } = question;
  return (
    <Dialog label={title} onDismiss={() => reply(null)}>
      <AppText variant="banner" level={2}>
        {title}
      </AppText>
      <AppText className="mb-2 text-muted">{message}</AppText>
      {choices.map(({ answer, label, variant }) => (
        <Button key={answer} label={label} variant={variant ?? "outline"} onPress={() => reply(answer)} />
      ))}
      <Button variant="text" label={dismissLabel} onPress={() => reply(null)} />
    </Dialog>
  );
}

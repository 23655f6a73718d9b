import { usePathname } from "expo-router";
import { useEffect } from "react";

import { useOverlays } from "@/stores/overlays";

import { Button } from "../bases/Button";
import { Dialog } from "../bases/Dialog";
import { Words } from "../bases/Words";

function dismissLeftBehind() {
  const { question } = useOverlays.getState();
  if (!question?.outlivesScreen) question?.reply(null);
}

/** Shows whatever `ask` is asking. */
export function QuestionDialog() {
  const question = useOverlays((overlays) => overlays.question);
  const pathname = usePathname();
  useEffect(dismissLeftBehind, [pathname]);
  if (!question) return null;
  const { title, message, choices, dismissLabel = "Cancel", reply } = question;
  return (
    <Dialog label={title} onDismiss={() => reply(null)}>
      <Words look="banner" level={2}>
        {title}
      </Words>
      <Words className="mb-2 text-muted">{message}</Words>
      {choices.map(({ answer, label, look }) => (
        <Button key={answer} label={label} look={look ?? "plain"} onPress={() => reply(answer)} />
      ))}
      <Button look="bare" label={dismissLabel} onPress={() => reply(null)} />
    </Dialog>
  );
}

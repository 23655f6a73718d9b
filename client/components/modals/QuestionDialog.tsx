import { useOverlays } from "@/stores/overlays";

import { Button } from "../bases/Button";
import { Dialog } from "../bases/Dialog";
import { Words } from "../bases/Words";

/** Shows whatever `ask` is asking. */
export function QuestionDialog() {
  const question = useOverlays((overlays) => overlays.question);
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

import { useIsMutating } from "@tanstack/react-query";
import { router } from "expo-router";

import type { StoppableTask } from "@/hooks/ui/useStoppableTask";
import { useUnreachable } from "@/stores/connection";

import { AppText } from "../bases/AppText";
import { Button } from "../bases/Button";
import { Callout, FailureNote } from "../bases/Callout";
import { Touchable } from "../bases/Touchable";
import { PREPARING_PHOTO } from "./PhotoWell";

export interface DiscardAction {
  label: string;
  run: (signal: AbortSignal) => Promise<void>;
}

interface SubmitButtonsProps {
  label: string;
  hasProblems: boolean;
  /** Sending and discarding take turns as this one task. */
  task: StoppableTask;
  discard?: DiscardAction;
  onSubmit: () => unknown;
}

/** The foot of the deal form. */
export function SubmitButtons({ label, hasProblems, task, discard, onSubmit }: SubmitButtonsProps) {
  const isOffline = useUnreachable();
  const isPreparingPhoto = useIsMutating({ mutationKey: PREPARING_PHOTO }) > 0;
  const second = task.isRunning
    ? { label: "Stop", onPress: task.stop }
    : discard && { label: discard.label, onPress: () => task.start(discard.run) };
  return (
    <>
      {hasProblems && (
        <Callout tone="warning" icon="arrow-up-outline" text="Something above needs fixing first." />
      )}
      <FailureNote error={task.error} />
      {isOffline && (
        <Callout
          tone="quiet"
          icon="cloud-offline-outline"
          text="You're offline. What you've entered is kept until you reconnect."
        />
      )}
      <Button
        label={label}
        busy={task.isRunning}
        disabled={isOffline || isPreparingPhoto}
        onPress={onSubmit}
      />
      <Touchable
        role="link"
        aria-label="By posting, you agree to the posting rules."
        onPress={() => router.push("/about")}
        className="-my-3"
      >
        <AppText variant="note" className="text-center">
          {"By posting, you agree to the "}
          <AppText variant="label" className="text-action underline">
            posting rules
          </AppText>
          .
        </AppText>
      </Touchable>
      {second && <Button variant="text" {...second} disabled={isPreparingPhoto} />}
    </>
  );
}

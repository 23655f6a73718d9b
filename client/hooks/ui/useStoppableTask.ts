import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

type Work = (signal: AbortSignal) => Promise<void>;

/** Work that the user can stop, and that stops when its screen goes. Stopping is not a failure, so it leaves no error. */
export function useStoppableTask() {
  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: ({ work, controller }: { work: Work; controller: AbortController }) =>
      work(controller.signal),
  });
  useEffect(() => () => variables?.controller.abort(), [variables]);
  return {
    isRunning: isPending,
    error: variables?.controller.signal.aborted ? null : error,
    start: (work: Work) => mutate({ work, controller: new AbortController() }),
    stop: () => variables?.controller.abort(),
  };
}

export type StoppableTask = ReturnType<typeof useStoppableTask>;

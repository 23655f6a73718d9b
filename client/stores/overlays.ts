import type { Level } from "@student-deals/shared/rules/points";
import { create } from "zustand";

export interface Toast {
  message: string;
  /** Points just earned. */
  award?: number;
  isError?: boolean;
  undo?: () => void;
}

export interface Question<Answer extends string = string> {
  title: string;
  message: string;
  choices: { answer: Answer; label: string; variant?: "primary" | "danger" }[];
  dismissLabel?: string;
  /** Otherwise it is dismissed when its screen is left, as by a browser's Back. */
  outlivesScreen?: true;
}

interface Overlays {
  toast: Toast | null;
  question: (Question & { reply: (answer: string | null) => void }) | null;
  reachedLevel: Level | null;
}

export const useOverlays = create<Overlays>(() => ({ toast: null, question: null, reachedLevel: null }));

export const showToast = (toast: Toast | null) => useOverlays.setState({ toast });

export function showFailure(error: unknown): void {
  showToast({
    message: error instanceof Error ? error.message : "That didn't work. Try again.",
    isError: true,
  });
}

export const celebrate = (reachedLevel: Level | null) => useOverlays.setState({ reachedLevel });

/** Resolves with the chosen answer, or null when the question is dismissed. */
export function ask<Answer extends string>(question: Question<Answer>): Promise<Answer | null> {
  useOverlays.getState().question?.reply(null);
  return new Promise((resolve) => {
    const reply = (given: string | null) => {
      useOverlays.setState({ question: null });
      resolve(question.choices.find(({ answer }) => answer === given)?.answer ?? null);
    };
    useOverlays.setState({ question: { ...question, reply } });
  });
}

export async function confirmFirst(title: string, message: string, label: string): Promise<boolean> {
  return (await ask({ title, message, choices: [{ answer: "yes", label, variant: "danger" }] })) === "yes";
}

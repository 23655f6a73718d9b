import { Presets, SingleBar } from "cli-progress";

/** Says which step is under way, and how much of the whole work is done, from 0 to 1. */
export type Progress = (step: string, share: number) => void;

/** Shows a bar on stderr while the work runs. Where that is no terminal, it prints a line for each step. */
export async function withProgress<Result>(work: (report: Progress) => Promise<Result>) {
  const bar = new SingleBar(
    { format: "{bar} {percentage}% {step}", barsize: 30, clearOnComplete: true, linewrap: true },
    Presets.shades_classic,
  );
  bar.start(1, 0, { step: "" });
  let lastStep = "";
  try {
    return await work((step, share) => {
      if (process.stderr.isTTY) bar.update(share, { step });
      else if (step !== lastStep) console.error(`${Math.round(share * 100)}% ${step}`);
      lastStep = step;
    });
  } finally {
    bar.stop();
  }
}

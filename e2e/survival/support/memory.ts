import type { ChildProcess } from "node:child_process";
import { readFileSync } from "node:fs";

/** In bytes. Only Linux tells it, so elsewhere it is 0. */
export function peakMemory({ child }: { child: ChildProcess }) {
  if (process.platform !== "linux") return 0;
  return Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${child.pid}/status`, "utf8"))[1]) * 1024;
}

import type { Command } from "./command";
import { runCommandLine } from "./commandLine";

const COMMANDS: Record<string, Command> = {};

void runCommandLine(COMMANDS, process.argv.slice(2), process.env).then((code) => (process.exitCode = code));

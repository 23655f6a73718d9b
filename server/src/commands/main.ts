import type { Command } from "./command";
import { runCommandLine } from "./commandLine";
import { importDeals } from "./importDeals";
import { importMap } from "./importMap";

const COMMANDS: Record<string, Command> = { "import-map": importMap, "import-deals": importDeals };

void runCommandLine(COMMANDS, process.argv.slice(2), process.env).then((code) => (process.exitCode = code));

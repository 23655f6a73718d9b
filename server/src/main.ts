import { runUntilStopped } from "./command";
import { readSettings } from "./config";
import { startServer } from "./server";

// The commands are a bundle of their own, so that a server never loads the importers.
if (process.argv.length > 2) void import(new URL("commands.mjs", import.meta.url).href);
else runUntilStopped(async () => startServer(readSettings(process.env)));

import { runUntilStopped } from "./command";
import { readSettings } from "./config";
import { startServer } from "./server";

runUntilStopped(async () => startServer(readSettings(process.env)));

import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createClient } from "../../../server/src/testing/client";
import { createTestDatabase } from "../../../server/src/testing/database";
import { newestLink } from "../../../server/src/testing/mail";
import { eventually } from "../../support/eventually";

const BUNDLE = join(__dirname, "../../../dist/server.mjs");
const START_PATIENCE_MS = 120_000;

type Settings = Record<string, string | undefined>;

const undoings: (() => unknown)[] = [];
export const afterTest = (undo: () => unknown) => void undoings.push(undo);
afterEach(async () => {
  for (const undo of undoings.splice(0).reverse()) await undo();
}, 60_000);

export async function newFolder() {
  const folder = await mkdtemp(join(tmpdir(), "student-deals-"));
  afterTest(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings of an empty installation. */
export async function newStorage(kind = "embedded"): Promise<Settings> {
  const database = kind === "embedded" ? null : await createTestDatabase();
  const DATA_DIR = await newFolder();
  if (database) afterTest(database.drop);
  return { DATA_DIR, DATABASE_URL: database?.url };
}

/** Starts a program that sees no variable but the given ones. It is killed after the test. */
export function launch(command: string, args: string[], env: Settings, cwd?: string) {
  const child = spawn(command, args, { cwd, env: { PATH: process.env.PATH, ...env } });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));
  const exited = once(child, "close").then(([code]) => code);
  const stop = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return exited;
  };
  afterTest(() => stop("SIGKILL"));
  return { child, exited, stop, output: () => output };
}

export const launchServer = (settings: Settings, args: string[] = [], nodeFlags: string[] = []) =>
  launch(process.execPath, [...nodeFlags, BUNDLE, ...args], { PORT: "0", ...settings });

export const clientWithToken = (url: string, token: string) =>
  createClient(url, { Authorization: `Bearer ${token}` });

/** Waits for a launched server to listen. `dataDir` is where its outbox is. */
export async function whenServing(launched: ReturnType<typeof launch>, dataDir: string, knownPort?: string) {
  const port = await eventually(() => {
    const announced = /is running at \S+?(?::(\d+))?\n/.exec(launched.output());
    if (!announced && launched.child.exitCode === null)
      throw new Error(`Not serving yet:\n${launched.output()}`);
    return announced && (knownPort ?? announced[1]);
  }, START_PATIENCE_MS);
  if (!port) throw new Error(`The server did not start:\n${launched.output()}`);

  const url = `http://127.0.0.1:${port}`;
  const guest = createClient(url);

  async function requestLinkToken(email: string, signUp = {}) {
    await guest.post("/auth/email-link", { email, ...signUp }).expect(202);
    return (await newestLink(dataDir, email)).searchParams.get("token");
  }

  async function spendLinkToken(linkToken: string) {
    const { token, user } = (await guest.post("/auth/email-link/verify", { token: linkToken }).expect(200))
      .body;
    return { ...clientWithToken(url, token), token, user };
  }

  const signIn = async (email = `${randomUUID()}@school.example`, signUp = {}) =>
    spendLinkToken(await requestLinkToken(email, signUp));

  return { ...launched, url, guest, requestLinkToken, spendLinkToken, signIn };
}

/** The built server, as a process of its own on loopback. */
export const startProcess = (settings: Settings, nodeFlags?: string[]) =>
  whenServing(launchServer(settings, [], nodeFlags), settings.DATA_DIR, settings.PORT);

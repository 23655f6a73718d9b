import { readdirSync } from "node:fs";
import { join } from "node:path";

import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Session } from "@student-deals/shared/contracts/account";
import type { Point } from "@student-deals/shared/rules/geo";
import { router } from "expo-router";
import { act, fireEvent, renderRouter, screen, within } from "expo-router/testing-library";

import { timing } from "@/config";
import { queryClient } from "@/data/queryClient";
import { openAccount } from "@/stores/account";
import { searchAround } from "@/stores/searchLocation";

import { eraseFiles } from "./phone/files";
import { keychain } from "./phone/keychain";
import { resumeApp } from "./phone/lifeCycle";
import { network } from "./phone/network";
import { workUnderWay } from "./phone/work";

const MAP_SIZE = { width: 390, height: 600 };

const QUIET_TURNS = 4;
const client = join(__dirname, "..");
const stores = readdirSync(join(client, "stores"))
  .filter((name) => !name.includes(".test."))
  .flatMap((name) => Object.values(require(`../stores/${name}`)))
  .filter((exported) => exported.getInitialState);

/** A map waits to be told its size. */
function layOutMap(): boolean {
  const frame = screen.queryByTestId("map-frame");
  if (!frame || frame.children.length > 0) return false;
  fireEvent(frame, "layout", { nativeEvent: { layout: MAP_SIZE } });
  return true;
}

/** Moves the clock by `ms`, then waits until the server has answered everything and the screen is still. */
export async function settle(ms = 0) {
  await act(async () => void jest.advanceTimersByTime(ms));
  for (let quiet = 0; quiet < QUIET_TURNS; quiet++) {
    await act(async () => {
      if (workUnderWay.size > 0) quiet = 0;
      await Promise.all(workUnderWay);
      await new Promise(setImmediate);
      jest.advanceTimersByTime(1);
    });
  }
  // Looked for only now, since a query walks the whole tree.
  if (layOutMap()) await settle();
}

async function render(initialUrl: string) {
  renderRouter(join(client, "app"), { initialUrl });
  await settle();
}

/** Starts the app on its real routes, as someone who chose `near` and signed in earlier. */
export async function openApp(url: string, { near, session }: { near?: Point; session?: Session } = {}) {
  if (near) searchAround({ name: "Campus", ...near });
  if (session) openAccount(session);
  await render(url);
}

function forgetMemory() {
  queryClient.clear();
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}

/** Only what the phone has stored is left. */
export async function closeApp() {
  screen.unmount();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const secrets = [...keychain];
  forgetMemory();
  await AsyncStorage.multiSet(stored);
  secrets.forEach(([key, value]) => keychain.set(key, value));
}

export async function restartApp(url: string) {
  await closeApp();
  await render(url);
}

/** Long enough for the app to have copied its area, and to have stored that. */
export async function letAppCatchUp() {
  await settle(500);
  await settle(500);
}

export const waitForPoll = () => settle(timing.liveRefreshMs);

export async function goTo(url: string) {
  act(() => router.navigate(url));
  await settle();
}

/** The titles of the deal cards on this screen, in order. The list reuses its rows, so the tree's order won't do. */
export function shownTitles(): string[] {
  const topOf = (node) =>
    node.props.style?.position === "absolute" ? node.props.style.top : topOf(node.parent);
  return screen
    .queryAllByTestId("deal-card")
    .sort((a, b) => topOf(a) - topOf(b))
    .map((card) => within(card).getByRole("link").props.accessibilityLabel.split(",")[0]);
}

/** How many deals the map's markers stand for. */
export const dealsOnMap = () =>
  screen
    .queryAllByTestId("marker")
    .reduce((sum, { props }) => sum + Number(/(\d+) deals?/.exec(props.accessibilityLabel)?.[1] ?? 0), 0);

export async function chooseFromMenu(title: string, choice: string | RegExp) {
  await press(`Options for ${title}`);
  await press(choice);
}

export async function press(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle(1000);
}

export async function returnToApp() {
  act(resumeApp);
  await settle();
}

/** Every view that takes a tap and is offered to screen readers, yet lacks a role or a label. */
export function unlabelledControls() {
  const controls = screen.root.findAll(
    ({ type: host, props }) => typeof host === "string" && props.onClick && !props["aria-hidden"],
  );
  expect(controls.length).toBeGreaterThan(0);
  return controls
    .map(({ props }) => ({ role: props.role, label: props.accessibilityLabel }))
    .filter(({ role, label }) => !role || !label);
}

beforeEach(() => jest.clearAllMocks());

afterEach(async () => {
  await Promise.all(workUnderWay);
  act(forgetMemory);
  await AsyncStorage.clear();
  keychain.clear();
  eraseFiles();
  Object.assign(network, { isUp: true, isCaptive: false, losesAnswers: false, isBusy: false, requests: [] });
});

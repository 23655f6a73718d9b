import { HOUR_MS } from "@student-deals/shared/rules/time";
import * as Notifications from "expo-notifications";
import { act, fireEvent, screen, testRouter } from "expo-router/testing-library";

import { openApp, press, restartApp, settle } from "@/testing/app";
import { dealAt, seed } from "@/testing/server/seed";

const notifications = jest.mocked(Notifications);
const scheduled = () => notifications.scheduleNotificationAsync.mock.calls.flat();
const tapOn = (dealId: string) => ({ notification: { request: { content: { data: { dealId } } } } });

async function switchTo(on: boolean) {
  fireEvent(screen.getByLabelText("Notifications"), "valueChange", on);
  await settle();
}

async function saveAndSwitchOn(fields = {}, granted = true) {
  notifications.requestPermissionsAsync.mockResolvedValue({ granted });
  const near = await seed.campus();
  const [deal] = await seed.deals([dealAt(near, "Taco Spot", 0, fields)]);
  await openApp(`/deal/${deal.id}`, { near });
  await press("Save");
  testRouter.push("/settings");
  await settle();
  await switchTo(true);
  return deal;
}

test("a saved deal's notice is set for an hour before it ends, until the switch goes off", async () => {
  const endsAt = Date.now() + 5 * HOUR_MS;
  const deal = await saveAndSwitchOn({ expiresAt: new Date(endsAt).toISOString() });
  const [[channelId]] = notifications.setNotificationChannelAsync.mock.calls;
  expect(scheduled().at(-1)).toMatchObject({
    content: { title: "A saved deal ends soon", data: { dealId: deal.id } },
    trigger: { type: "date", date: endsAt - HOUR_MS, channelId },
  });

  jest.clearAllMocks();
  await switchTo(false);
  expect(notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(scheduled()).toEqual([]);
});

test("a saved deal that is found gone raises one notice, whose tap opens it", async () => {
  const deal = await saveAndSwitchOn();
  for (let votes = 0; votes < 3; votes++) await seed.vote(deal, "gone");
  await restartApp("/stash");
  expect(scheduled().map(({ content }) => content.title)).toEqual(["A saved deal is gone"]);

  const [onTap] = notifications.addNotificationResponseReceivedListener.mock.lastCall;
  act(() => onTap(tapOn(deal.id)));
  await settle();
  expect(screen).toHavePathname(`/deal/${deal.id}`);
});

test("a notice that starts the app opens its deal", async () => {
  const deal = await saveAndSwitchOn();
  notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn(deal.id));
  await restartApp("/");
  expect(screen).toHavePathname(`/deal/${deal.id}`);
});

test("without permission the switch stays off and says why", async () => {
  await saveAndSwitchOn({}, false);
  expect(screen.getByText(/^Notifications are switched off/)).toBeOnTheScreen();
  // A switch reads no aria-label on phones, and each phone has its own name for the state.
  const { accessibilityLabel, value, on } = screen.getByLabelText("Notifications").props;
  expect([accessibilityLabel, value ?? on]).toEqual(["Notifications", false]);
});

import * as Notifications from "expo-notifications";

import type { LocalPushService, Notice } from "./pushService";

const channelId = "saved-deals";

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

async function post({ id, title, body, dealId }: Notice, trigger: Notifications.NotificationTriggerInput) {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { dealId } },
    trigger,
  });
}

export const localPush: LocalPushService = {
  async register() {
    // Android asks for permission only once a channel exists.
    await Notifications.setNotificationChannelAsync(channelId, {
      name: "Saved deals",
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  onMessage(callback) {
    const open = (response: Notifications.NotificationResponse | null) => {
      const dealId = response?.notification.request.content.data?.dealId;
      if (typeof dealId !== "string") return;
      Notifications.clearLastNotificationResponse();
      callback(dealId);
    };
    // The notice that launched the app arrived before anyone listened.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
  async unregister() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  raise: (notice) => post(notice, { channelId }),
  async schedule(notices) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    await Promise.all(notices.map((notice) => post(notice, { type, date: notice.at, channelId })));
  },
};

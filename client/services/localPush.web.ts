import type { LocalPushService, Notice } from "./pushService";

const LONGEST_TIMER_MS = 2 ** 31 - 1;

const listeners = new Set<(dealId: string) => void>();
let timers: ReturnType<typeof setTimeout>[] = [];

async function raise({ id, title, body, dealId }: Notice) {
  try {
    new Notification(title, { body, tag: id }).onclick = () => {
      window.focus();
      listeners.forEach((listener) => listener(dealId));
    };
  } catch {
    // Chrome on Android shows notices only through a service worker.
    await (await navigator.serviceWorker.ready).showNotification(title, { body, tag: id });
  }
}

/** A browser raises these only while the page is open. */
export const localPush: LocalPushService = {
  register: async () => "Notification" in window && (await Notification.requestPermission()) === "granted",
  onMessage(callback) {
    listeners.add(callback);
    return () => listeners.delete(callback);
  },
  unregister: () => localPush.schedule([]),
  raise,
  schedule(notices) {
    timers.forEach(clearTimeout);
    timers = notices
      .filter(({ at }) => at - Date.now() <= LONGEST_TIMER_MS)
      .map((notice) => setTimeout(() => void raise(notice), notice.at - Date.now()));
    return Promise.resolve();
  },
};
